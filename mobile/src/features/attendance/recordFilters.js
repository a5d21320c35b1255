import { getAttendanceResult } from './attendanceModel';

/** A null filter matches every record. */
export const EMPTY_FILTERS = { season: null, arenaId: null, result: null };

export const filterAttendances = (attendances, { season, arenaId, result }) =>
  attendances.filter(
    (attendance) =>
      (season === null || attendance.fixture.season === season) &&
      (arenaId === null || attendance.fixture.arenaId === arenaId) &&
      (result === null || getAttendanceResult(attendance) === result),
  );

export const countByResult = (attendances) => {
  const counts = { win: 0, loss: 0, pending: 0, void: 0 };
  for (const attendance of attendances) {
    counts[getAttendanceResult(attendance)] += 1;
  }
  return counts;
};
