import { getGameResult } from '@buzzerlog/common/gameResult';
import { HOUR_MS } from '@buzzerlog/common/kstDate';
import { queueWrite } from '../../store/queueWrite';
import { getLocalizedField } from '../../utils/format';
import { selectAttendancesByFixtureId } from '../attendance/attendanceSelectors';
import { selectMyTeam, selectMyTeamFixtures } from '../fixture/fixtureSelectors';
import { formatScoreLine, joinTexts } from '../liveScore/liveScoreText';
import { selectLanguage } from '../settings/settingsSlice';
import {
  notifiedFixturesSaved,
  selectIsResultPushOn,
  selectNotifiedFixtureIds,
} from './notificationSlice';

const RESULT_WINDOW_MS = 12 * HOUR_MS;
// More than the league plays within RESULT_WINDOW_MS.
const MAX_STORED_ID_COUNT = 10;

const findUnnotifiedResults = (state, now) =>
  selectMyTeamFixtures(state).filter(
    ({ id, status, tipoff }) =>
      status === 'final' &&
      Math.abs(now - Date.parse(tipoff)) <= RESULT_WINDOW_MS &&
      !selectNotifiedFixtureIds(state).includes(id),
  );

const buildNotification = (fixture, state, i18n) => {
  const language = selectLanguage(state);
  const t = i18n.getFixedT(language);
  const myTeam = selectMyTeam(state);
  const isLogged = selectAttendancesByFixtureId(state).has(fixture.id);
  return {
    fixtureId: fixture.id,
    channelName: t('notification.results'),
    title: t(`notification.${getGameResult(fixture, myTeam.id)}`, {
      team: getLocalizedField(myTeam, 'shortName', language),
    }),
    body: joinTexts(
      formatScoreLine(fixture, { language, t }),
      t(isLogged ? 'notification.seeTicket' : 'notification.addGame'),
    ),
  };
};

const showNewResults = () =>
  queueWrite(async (dispatch, getState, { clock, gameDayRepository, i18n, notifications }) => {
    if (!selectIsResultPushOn(getState()) || !(await notifications.hasPermission())) {
      return;
    }
    for (const fixture of findUnnotifiedResults(getState(), clock.getNow())) {
      const previousIds = selectNotifiedFixtureIds(getState());
      const fixtureIds = [...previousIds, fixture.id].slice(-MAX_STORED_ID_COUNT);
      // Stored first, so that a process that ends here cannot notify the game a second time.
      await gameDayRepository.writeNotifiedFixtureIds(fixtureIds);
      dispatch(notifiedFixturesSaved(fixtureIds));
      await notifications.showResult(buildNotification(fixture, getState(), i18n));
    }
  });

/** Notifies each recent result of my team at most once. It never rejects. */
export const notifyResults = () => (dispatch) => Promise.allSettled([dispatch(showNewResults())]);
