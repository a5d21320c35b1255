import { findMaxBy } from '../../utils/collections';
import { getAttendanceResult } from '../attendance/attendanceModel';

/** Returns `{ result, attendances }` for each run of equal results, all in input order. */
export const splitIntoStreaks = (attendances) => {
  const streaks = [];
  for (const attendance of attendances) {
    const result = getAttendanceResult(attendance);
    if (streaks.at(-1)?.result !== result) {
      streaks.push({ result, attendances: [] });
    }
    streaks.at(-1).attendances.push(attendance);
  }
  return streaks;
};

/**
 * Returns the `current`, `longestWin` and `longestLoss` streaks, each undefined if there is none.
 * `attendances` are the counted records, newest first, so a tie goes to the most recent streak.
 */
export const findStreaks = (attendances) => {
  const streaks = splitIntoStreaks(attendances);
  const findLongestStreak = (result) =>
    findMaxBy(
      streaks.filter((streak) => streak.result === result),
      (streak) => streak.attendances.length,
    );
  return {
    current: streaks[0],
    longestWin: findLongestStreak('win'),
    longestLoss: findLongestStreak('loss'),
  };
};
