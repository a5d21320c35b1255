import { compareWinRates, countGames } from '@buzzerlog/common/winRate';
import { compareStrings, groupByKeys } from '../../utils/collections';
import { getAttendanceResult } from '../attendance/attendanceModel';
import { countByResult } from '../attendance/recordFilters';

const DECIDED_RESULTS = ['win', 'loss'];
const STARTED_STATUSES = ['live', 'final'];

/** Returns the records that count as a visit: started, and cheering for either team. */
export const filterStartedAttendances = (attendances) =>
  attendances.filter(({ fixture }) => STARTED_STATUSES.includes(fixture.status));

/** Returns the records that count toward the win rate: decided, and cheering for `myTeamId`. */
export const filterCountedAttendances = (attendances, myTeamId) =>
  attendances.filter(
    (attendance) =>
      attendance.cheeredTeamId === myTeamId &&
      DECIDED_RESULTS.includes(getAttendanceResult(attendance)),
  );

export const calculateTotals = (attendances) => {
  const { win, loss } = countByResult(attendances);
  return { wins: win, losses: loss };
};

/**
 * Returns `{ key, wins, losses, latestAttendance }` for each key in `getKeys(attendance)`.
 * `attendances` are newest first, so the rows are ordered by their latest game.
 */
export const calculateSplit = (attendances, getKeys) =>
  [...groupByKeys(attendances, getKeys)].map(([key, group]) => ({
    key,
    ...calculateTotals(group),
    latestAttendance: group[0],
  }));

/** Sort comparator for split rows: the higher win rate, then more games, then the latest game. */
export const compareSplitRows = (first, second) =>
  compareWinRates(first, second) ||
  countGames(second) - countGames(first) ||
  compareStrings(second.latestAttendance.fixture.tipoff, first.latestAttendance.fixture.tipoff);

/** Returns the win rate of `totals` minus that of `baseTotals`, in points. Both must have games. */
export const calculateAdvantagePoints = (totals, baseTotals) =>
  // One division of integers, because 3/5 - 5/10 is less than 0.1 in floating point.
  (100 * (totals.wins * countGames(baseTotals) - baseTotals.wins * countGames(totals))) /
  (countGames(totals) * countGames(baseTotals));
