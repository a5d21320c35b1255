import { getScoreMargin } from '@buzzerlog/common/gameResult';
import { findMaxBy } from '../../utils/collections';

export const getAttendanceMargin = ({ fixture, cheeredTeamId }) =>
  getScoreMargin(fixture, cheeredTeamId);

/** `attendances` are the counted records, newest first, so a tie goes to the most recent win. */
export const findBiggestWin = (attendances) =>
  findMaxBy(
    attendances.filter((attendance) => getAttendanceMargin(attendance) > 0),
    getAttendanceMargin,
  );
