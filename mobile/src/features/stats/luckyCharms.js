import { countGames } from '@buzzerlog/common/winRate';
import { TAG_ICONS } from '../attendance/tags';
import {
  calculateAdvantagePoints,
  calculateSplit,
  calculateTotals,
  compareSplitRows,
} from './totals';

export const MIN_CHARM_GAME_COUNT = 3;
export const MIN_CHARM_ADVANTAGE_POINTS = 10;

export const CHARM_ICONS = { ...TAG_ICONS, arena: 'stadium-variant' };

export const countMissingGames = (row) => Math.max(MIN_CHARM_GAME_COUNT - countGames(row), 0);

const hasEnoughGames = (row) => countMissingGames(row) === 0;

const compareCandidates = (first, second) =>
  Number(hasEnoughGames(second)) - Number(hasEnoughGames(first)) || compareSplitRows(first, second);

/**
 * Returns the candidates of each kind, best first: rows of `calculateSplit` with their `kind`,
 * `advantagePoints` and `isCharm`. `attendances` are the counted records, newest first.
 */
export const buildCharmTables = (attendances) => {
  const overallTotals = calculateTotals(attendances);
  const buildTable = (kind, getKeys) =>
    calculateSplit(attendances, getKeys)
      .sort(compareCandidates)
      .map((row, index) => {
        const advantagePoints = calculateAdvantagePoints(row, overallTotals);
        const isCharm =
          index === 0 && hasEnoughGames(row) && advantagePoints >= MIN_CHARM_ADVANTAGE_POINTS;
        return { ...row, kind, advantagePoints, isCharm };
      });

  return {
    food: buildTable('food', ({ foodIds }) => foodIds),
    companion: buildTable('companion', ({ companionIds }) => companionIds),
    arena: buildTable('arena', ({ fixture }) => [fixture.arenaId]),
  };
};

/** Returns at most one row of each table of `buildCharmTables`. */
export const findLuckyCharms = (attendances) =>
  Object.values(buildCharmTables(attendances))
    .flat()
    .filter(({ isCharm }) => isCharm);
