import { groupByKeys } from '../../utils/collections';
import { getAttendanceResult } from '../attendance/attendanceModel';
import { countByResult } from '../attendance/recordFilters';

const DECIDED_RESULTS = ['win', 'loss'];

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
