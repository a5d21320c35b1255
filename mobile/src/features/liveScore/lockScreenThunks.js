import { selectLanguage } from '../settings/settingsSlice';
import { selectLockScreenFixture, selectNextTipoffFixture } from './liveScoreSelectors';
import { lockScreenUpdated, selectLockScreenState } from './liveScoreSlice';
import { buildLockScreenContent } from './lockScreenContent';

/** Resolves to the content of `selectFixture`'s game; null without one or without permission. */
const buildAllowedContent =
  (selectFixture) =>
  async (dispatch, getState, { apiUrl, i18n, lockScreen }) => {
    const fixture = selectFixture(getState());
    const language = selectLanguage(getState());
    return fixture && (await lockScreen.isAllowed())
      ? buildLockScreenContent(fixture, { apiUrl, language, t: i18n.getFixedT(language) })
      : null;
  };

const updateScore =
  () =>
  async (dispatch, getState, { lockScreen }) => {
    const content = await dispatch(buildAllowedContent(selectLockScreenFixture));
    const scoreJson = JSON.stringify(content);
    if (scoreJson === selectLockScreenState(getState()).scoreJson) {
      return;
    }
    if (content === null) {
      await lockScreen.hideScore();
      dispatch(lockScreenUpdated({ scoreJson }));
    } else if (await lockScreen.showScore(content)) {
      dispatch(lockScreenUpdated({ scoreJson }));
    }
  };

const updateTrigger =
  () =>
  async (dispatch, getState, { lockScreen }) => {
    const content = await dispatch(buildAllowedContent(selectNextTipoffFixture));
    const triggerJson = JSON.stringify(content);
    if (triggerJson !== selectLockScreenState(getState()).triggerJson) {
      await lockScreen.scheduleStart(content);
      dispatch(lockScreenUpdated({ triggerJson }));
    }
  };

/**
 * Makes the shown score and the tip-off trigger match the state. It never rejects: the next call
 * repeats what the OS refused.
 */
export const updateLockScreen =
  () =>
  (dispatch, getState, { lockScreenQueue }) =>
    lockScreenQueue.runTask(() =>
      Promise.allSettled([dispatch(updateScore()), dispatch(updateTrigger())]),
    );
