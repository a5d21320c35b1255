import { toKstDate } from '@buzzerlog/common/kstDate';
import { v4 as createUuid } from 'uuid';
import { queueWrite } from '../../store/queueWrite';
import { selectAttendances } from '../attendance/attendanceSelectors';
import { selectUsage, usageSaved } from './usageSlice';

const updateUsage = (changes) =>
  queueWrite(async (dispatch, getState, { usageRepository }) => {
    const usage = { ...selectUsage(getState()), ...changes };
    await usageRepository.writeUsage(usage);
    dispatch(usageSaved(usage));
  });

const sendDailyUsage =
  () =>
  async (dispatch, getState, { api, clock }) => {
    if (selectUsage(getState()).installId === null) {
      await dispatch(updateUsage({ installId: createUuid() }));
    }
    const { installId, reportedDay } = selectUsage(getState());
    const day = toKstDate(clock.getNow());
    if (day !== reportedDay) {
      await api.postUsage({
        installId,
        attendanceCount: selectAttendances(getState()).length,
        day,
      });
      await dispatch(updateUsage({ reportedDay: day }));
    }
  };

/** Sends the record count once per KST day. It never rejects: a failed day stays unreported. */
export const reportUsage =
  () =>
  (dispatch, getState, { singleFlight }) =>
    singleFlight.runTask('reportUsage', () => Promise.allSettled([dispatch(sendDailyUsage())]));
