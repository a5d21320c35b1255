import { hasChanged } from '../../store/hasChanged';
import { isOpenOrReconnect } from '../../store/lifecycleSlice';
import { matchAny } from '../../store/matchAny';
import { selectAttendancesById } from '../attendance/attendanceSlice';
import { backupRestored } from '../backup/backupActions';
import { selectDesiredProfile, selectIsProfilePending } from './profileSelectors';
import { resolveTotalsConflict } from './profileThunks';
import { refreshRanking } from './rankingThunks';

// Any change to a record retries a failed request, even if it leaves the totals as they are.
const isRecordChangeWhilePending = (action, state, previousState) =>
  hasChanged(selectAttendancesById)(action, state, previousState) &&
  selectIsProfilePending(previousState);

const REFRESH_PREDICATES = [
  isOpenOrReconnect,
  hasChanged(selectDesiredProfile),
  isRecordChangeWhilePending,
];

export const startRankingListeners = (startListening) => {
  startListening({
    predicate: matchAny(REFRESH_PREDICATES),
    effect: (action, { dispatch }) => dispatch(refreshRanking()),
  });

  startListening({
    actionCreator: backupRestored,
    // After a failed write, Friends still offers to replace the totals.
    effect: (action, { dispatch }) => Promise.allSettled([dispatch(resolveTotalsConflict())]),
  });
};
