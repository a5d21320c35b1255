import { queueWrite } from '../../store/queueWrite';
import { refreshFixtures, savePushedFixture } from '../fixture/fixtureThunks';
import { notifyResults } from '../notification/notificationThunks';
import { syncProfile } from '../ranking/profileThunks';
import { updateWidget } from '../widget/widgetThunks';
import { selectNeedsGateway } from './gatewaySelectors';
import { updateGateway } from './gatewayThunks';
import { hasEnded } from './liveRules';
import { selectNeedsPolling, selectStartedFixtures } from './liveScoreSelectors';
import { serviceStarted, stoppedFixturesSaved, timeChanged } from './liveScoreSlice';
import { updateLockScreen } from './lockScreenThunks';

/** Applies the start, switch and end rules at the current time. It never rejects. */
export const updateLiveScore =
  () =>
  async (dispatch, getState, { clock }) => {
    dispatch(timeChanged(clock.getNow()));
    await Promise.all([dispatch(updateLockScreen()), dispatch(updateGateway())]);
  };

/** Completes the effects of new results: notifications, the widget and the uploaded totals. */
export const publishResults = () => (dispatch) =>
  Promise.allSettled([
    dispatch(notifyResults()),
    dispatch(updateWidget()),
    dispatch(syncProfile()),
  ]);

export const handlePushedFixture =
  (fixture) =>
  async (dispatch, getState, { lockScreenQueue }) => {
    // Hiding the score stops Android's service, and JavaScript with it, so that waits in the queue.
    await lockScreenQueue.runTask(async () => {
      await dispatch(savePushedFixture(fixture));
      if (hasEnded(fixture)) {
        await dispatch(publishResults());
      }
    });
    await dispatch(updateLiveScore());
  };

export const handleClockTick = () => async (dispatch, getState) => {
  if (!selectNeedsGateway(getState())) {
    return;
  }
  await dispatch(updateLiveScore());
  if (selectNeedsPolling(getState())) {
    await dispatch(refreshFixtures());
  }
};

export const handleServiceStart = () => (dispatch) => {
  dispatch(serviceStarted());
  return dispatch(updateLiveScore());
};

const writeStoppedFixtures = (fixtureIds) =>
  queueWrite((dispatch, getState, { gameDayRepository }) =>
    gameDayRepository.writeStoppedFixtureIds(fixtureIds),
  );

// The store changes first, so that the user's choice holds in this process if the write fails.
const saveStoppedFixtures = (fixtureIds) => (dispatch) => {
  dispatch(stoppedFixturesSaved(fixtureIds));
  return Promise.allSettled([
    dispatch(writeStoppedFixtures(fixtureIds)),
    dispatch(updateLockScreen()),
  ]);
};

/** Keeps the games that have started off the lock screen. Home still shows their score. */
export const stopLockScreenScore =
  () =>
  (dispatch, getState, { clock }) => {
    dispatch(timeChanged(clock.getNow()));
    return dispatch(saveStoppedFixtures(selectStartedFixtures(getState()).map(({ id }) => id)));
  };

export const resumeLockScreenScore = () => saveStoppedFixtures([]);
