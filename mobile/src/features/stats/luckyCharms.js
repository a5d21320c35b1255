import { compareWinRates, countGames } from '@buzzerlog/common/winRate';
import { calculateSplit, calculateTotals } from './totals';

export const MIN_CHARM_GAME_COUNT = 3;
export const MIN_CHARM_ADVANTAGE_POINTS = 10;

const KEY_GETTERS_BY_KIND = {
  food: (attendance) => attendance.foodIds,
  companion: (attendance) => attendance.companionIds,
  arena: (attendance) => [attendance.fixture.arenaId],
};

// One division of integers, because 3/5 - 5/10 is less than 0.1 in floating point.
const calculateAdvantagePoints = (totals, overallTotals) =>
  (100 * (totals.wins * countGames(overallTotals) - overallTotals.wins * countGames(totals))) /
  (countGames(totals) * countGames(overallTotals));

const isCharm = (row) =>
  countGames(row) >= MIN_CHARM_GAME_COUNT && row.advantagePoints >= MIN_CHARM_ADVANTAGE_POINTS;

const compareCandidates = (first, second) =>
  compareWinRates(first, second) ||
  countGames(second) - countGames(first) ||
  Date.parse(second.latestAttendance.fixture.tipoff) -
    Date.parse(first.latestAttendance.fixture.tipoff);

/**
 * Returns at most one charm of each kind: a row of `calculateSplit` with its `kind` and
 * `advantagePoints`. `attendances` are the counted records, newest first.
 */
export const findLuckyCharms = (attendances) => {
  const overallTotals = calculateTotals(attendances);
  return Object.entries(KEY_GETTERS_BY_KIND).flatMap(([kind, getKeys]) =>
    calculateSplit(attendances, getKeys)
      .map((row) => ({
        ...row,
        kind,
        advantagePoints: calculateAdvantagePoints(row, overallTotals),
      }))
      .filter(isCharm)
      .sort(compareCandidates)
      .slice(0, 1),
  );
};
