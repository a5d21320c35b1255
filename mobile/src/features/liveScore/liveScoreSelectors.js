import { isTeamPlaying } from '@buzzerlog/common/gameResult';
import { createSelector } from '@reduxjs/toolkit';
import { selectAttendancesByFixtureId } from '../attendance/attendanceSelectors';
import { selectIsSignedIn } from '../auth/authSlice';
import { selectFixtures } from '../fixture/fixtureSelectors';
import { selectMyTeamId, selectSettings } from '../settings/settingsSlice';
import {
  hasEnded,
  hasStarted,
  hasTimedOut,
  isLive,
  isShownWhileLocked,
  isStale,
} from './liveRules';
import { selectNow, selectStoppedFixtureIds } from './liveScoreSlice';

const NO_FIXTURES = [];

export const selectIsLiveOn = (state) => selectIsSignedIn(state) && selectSettings(state).liveOn;

/** The unfinished games that get a live score, by tip-off: my team's and the logged ones. */
export const selectFollowedFixtures = createSelector(
  [selectIsLiveOn, selectFixtures, selectMyTeamId, selectAttendancesByFixtureId],
  (isLiveOn, fixtures, myTeamId, attendancesByFixtureId) => {
    const isFollowed = (fixture) =>
      !hasEnded(fixture) &&
      (isTeamPlaying(fixture, myTeamId) || attendancesByFixtureId.has(fixture.id));
    return isLiveOn ? fixtures.filter(isFollowed) : NO_FIXTURES;
  },
);

export const selectStartedFixtures = (state) => {
  const now = selectNow(state);
  return selectFollowedFixtures(state).filter(
    (fixture) => hasStarted(fixture, now) && !hasTimedOut(fixture, now),
  );
};

/** The one game to receive scores for: a live one if there is any, and a logged one first. */
export const selectWatchedFixture = (state) => {
  const startedFixtures = selectStartedFixtures(state);
  const fixtures = startedFixtures.some(isLive) ? startedFixtures.filter(isLive) : startedFixtures;
  return fixtures.find(({ id }) => selectAttendancesByFixtureId(state).has(id)) ?? fixtures[0];
};

/** The game on Home's live card. */
export const selectLiveFixture = (state) => {
  const fixture = selectWatchedFixture(state);
  return fixture && isLive(fixture) ? fixture : undefined;
};

export const selectIsStopped = (state, fixtureId) =>
  selectStoppedFixtureIds(state).includes(fixtureId);

export const selectLockScreenFixture = (state) => {
  const fixture = selectWatchedFixture(state);
  const isShown =
    fixture && isShownWhileLocked(fixture, selectNow(state)) && !selectIsStopped(state, fixture.id);
  return isShown ? fixture : undefined;
};

export const selectNextTipoffFixture = (state) =>
  selectFollowedFixtures(state).find((fixture) => !hasStarted(fixture, selectNow(state)));

/** Whether the socket can be missing news: its game is stale, or a second game is due to start. */
export const selectNeedsPolling = (state) => {
  const watchedFixture = selectWatchedFixture(state);
  return selectStartedFixtures(state).some((fixture) =>
    fixture === watchedFixture ? isStale(fixture, selectNow(state)) : !isLive(fixture),
  );
};
