import { addDays, toKstDate } from '@buzzerlog/common/kstDate';
import { ApiError } from '../../api/ApiError';
import { queueWrite } from '../../store/queueWrite';
import {
  selectAreSeasonsCached,
  selectCurrentSeasons,
  selectFixturesById,
  selectMyTeam,
  selectMyTeamFixtures,
} from '../fixture/fixtureSelectors';
import { refreshFixtures } from '../fixture/fixtureThunks';
import { hasEnded } from '../liveScore/liveRules';
import { selectLanguage } from '../settings/settingsSlice';
import { selectWrittenTimelineJson, timelineWritten } from './widgetSlice';
import { buildWidgetTimeline, findDueResultCheck } from './widgetTimeline';

const buildCurrentTimeline = (state, { apiUrl, clock, i18n }) => {
  // The store's date does not advance while the app is in the background.
  const today = toKstDate(clock.getNow());
  const yesterday = addDays(today, -1);
  const language = selectLanguage(state);
  return buildWidgetTimeline({
    today,
    myTeam: selectMyTeam(state),
    fixtures: selectMyTeamFixtures(state).filter(({ date }) => date >= yesterday),
    isScheduleCached: selectAreSeasonsCached(state, selectCurrentSeasons(state)),
    apiUrl,
    language,
    t: i18n.getFixedT(language),
  });
};

const writeChangedTimeline = () =>
  queueWrite(async (dispatch, getState, dependencies) => {
    const timeline = buildCurrentTimeline(getState(), dependencies);
    const timelineJson = JSON.stringify(timeline);
    if (timelineJson !== selectWrittenTimelineJson(getState())) {
      await dependencies.widget.writeTimeline(timeline);
      dispatch(timelineWritten(timelineJson));
    }
  });

/** Writes the widget's timeline if it changed. It never rejects: the next call repeats the write. */
export const updateWidget = () => (dispatch) =>
  Promise.allSettled([dispatch(writeChangedTimeline())]);

/** Resolves to false if the request fails; the next widget update asks again. */
const fetchHasEnded = async (api, fixture) => {
  try {
    const dayFixtures = await api.getFixturesOnDate(fixture.date);
    return dayFixtures.some((dayFixture) => dayFixture.id === fixture.id && hasEnded(dayFixture));
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
};

/**
 * Handles an update that the OS requested. Around a game's end it reads that day's fixtures, and
 * refreshes the cache once the game is over, so later updates need no connection.
 */
export const refreshWidget = () => async (dispatch, getState, dependencies) => {
  const { api, clock } = dependencies;
  await dispatch(updateWidget());

  const check = findDueResultCheck(buildCurrentTimeline(getState(), dependencies), clock.getNow());
  if (check && (await fetchHasEnded(api, selectFixturesById(getState()).get(check.fixtureId)))) {
    await dispatch(refreshFixtures());
    await dispatch(updateWidget());
  }
};
