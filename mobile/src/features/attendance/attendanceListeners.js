import { appOpened } from '../../store/lifecycleSlice';
import { deleteOrphanedPhotos } from './attendanceThunks';

export const startAttendanceListeners = (startListening) => {
  startListening({
    actionCreator: appOpened,
    // A failure is retried at the next app open.
    effect: (action, { dispatch }) => Promise.allSettled([dispatch(deleteOrphanedPhotos())]),
  });
};
