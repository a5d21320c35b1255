import { queueWrite } from '../../store/queueWrite';
import { getIsoDateTime } from '../../utils/getIsoDateTime';
import { selectAttendance } from '../attendance/attendanceSlice';
import { commitChanges } from '../attendance/attendanceThunks';

/** Replaces the sticker placements of a record. A deleted record is skipped. */
export const saveStickers = (attendanceId, stickers) =>
  queueWrite(async (dispatch, getState, { clock }) => {
    const attendance = selectAttendance(getState(), attendanceId);
    if (attendance) {
      const updatedAt = getIsoDateTime(clock);
      await dispatch(commitChanges({ attendances: [{ ...attendance, stickers, updatedAt }] }));
    }
  });
