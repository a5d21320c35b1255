import { createSelector } from '@reduxjs/toolkit';
import { groupByKeys } from '../../utils/collections';
import { getAttendanceResult } from '../attendance/attendanceModel';
import { getAttendanceMargin } from '../stats/biggestWin';
import { selectCountedInPeriod, selectStartedInPeriod } from '../stats/periodSelectors';
import { splitIntoStreaks } from '../stats/streaks';

export const MAX_CLOSE_WIN_MARGIN = 3;

const filterWins = (attendances) =>
  attendances.filter((attendance) => getAttendanceResult(attendance) === 'win');

/** One step for each distinct key, at the first record that has it. */
const listNewKeySteps = (attendances, getKeys) =>
  [...groupByKeys(attendances, getKeys).values()].map(([firstAttendance]) => firstAttendance);

/** One step each time that the most games with one companion increases. */
const listCompanionSteps = (attendances) => {
  const gameCountsById = new Map();
  const steps = [];
  for (const attendance of attendances) {
    for (const id of attendance.companionIds) {
      gameCountsById.set(id, (gameCountsById.get(id) ?? 0) + 1);
      if (gameCountsById.get(id) > steps.length) {
        steps.push(attendance);
      }
    }
  }
  return steps;
};

/** One step each time that the longest win streak increases. */
const listWinStreakSteps = (attendances) => {
  const steps = [];
  for (const streak of splitIntoStreaks(attendances)) {
    if (streak.result === 'win') {
      steps.push(...streak.attendances.slice(steps.length));
    }
  }
  return steps;
};

// A step is a record that adds one to a badge's progress. `listSteps` receives the `started` and
// the `counted` records, oldest first, and returns the steps in that order.
const BADGE_RULES = [
  { key: 'firstGame', target: 1, listSteps: ({ started }) => started },
  { key: 'tenGames', target: 10, listSteps: ({ started }) => started },
  { key: 'fiftyGames', target: 50, listSteps: ({ started }) => started },
  { key: 'tenWins', target: 10, listSteps: ({ counted }) => filterWins(counted) },
  { key: 'winStreak', target: 5, listSteps: ({ counted }) => listWinStreakSteps(counted) },
  {
    key: 'closeWin',
    target: 1,
    listSteps: ({ counted }) =>
      filterWins(counted).filter((win) => getAttendanceMargin(win) <= MAX_CLOSE_WIN_MARGIN),
  },
  {
    key: 'awayGames',
    target: 3,
    listSteps: ({ started }) =>
      started.filter(({ fixture, cheeredTeamId }) => fixture.awayTeamId === cheeredTeamId),
  },
  {
    key: 'arenas',
    target: 5,
    listSteps: ({ started }) => listNewKeySteps(started, ({ fixture }) => [fixture.arenaId]),
  },
  {
    key: 'allTeams',
    target: 10,
    listSteps: ({ started }) =>
      listNewKeySteps(started, ({ fixture }) => [fixture.homeTeamId, fixture.awayTeamId]),
  },
  {
    key: 'postseason',
    target: 1,
    listSteps: ({ started }) => started.filter(({ fixture }) => fixture.seasonStage !== 'regular'),
  },
  { key: 'companion', target: 5, listSteps: ({ started }) => listCompanionSteps(started) },
  {
    key: 'foods',
    target: 5,
    listSteps: ({ started }) => listNewKeySteps(started, ({ foodIds }) => foodIds),
  },
];

/**
 * Returns `{ key, target, progress, earningAttendance }` for each badge. `earningAttendance` is the
 * record that reached `target`, or null. Both parameters are newest first.
 */
export const calculateBadges = (startedAttendances, countedAttendances) => {
  const history = {
    started: [...startedAttendances].reverse(),
    counted: [...countedAttendances].reverse(),
  };
  return BADGE_RULES.map(({ key, target, listSteps }) => {
    const steps = listSteps(history);
    return {
      key,
      target,
      progress: Math.min(steps.length, target),
      earningAttendance: steps[target - 1] ?? null,
    };
  });
};

export const countEarnedBadges = (badges) =>
  badges.filter(({ earningAttendance }) => earningAttendance !== null).length;

export const selectBadges = createSelector(
  [selectStartedInPeriod, selectCountedInPeriod],
  calculateBadges,
);
