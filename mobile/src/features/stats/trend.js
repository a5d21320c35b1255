import { calculateWinRate } from '@buzzerlog/common/winRate';
import { getAttendanceResult } from '../attendance/attendanceModel';

const MAX_POINT_COUNT = 60;

const sampleEvenly = (values, sampleCount) =>
  Array.from(
    { length: sampleCount },
    (_, index) => values[Math.round((index * (values.length - 1)) / (sampleCount - 1))],
  );

/**
 * Returns the cumulative win rate after each game, oldest first. A long history is sampled, and
 * keeps its first and last value. `attendances` are the counted records, newest first.
 */
export const calculateTrend = (attendances) => {
  const totals = { wins: 0, losses: 0 };
  const winRates = [];
  for (const result of attendances.map(getAttendanceResult).reverse()) {
    totals[result === 'win' ? 'wins' : 'losses'] += 1;
    winRates.push(calculateWinRate(totals));
  }
  return winRates.length > MAX_POINT_COUNT ? sampleEvenly(winRates, MAX_POINT_COUNT) : winRates;
};
