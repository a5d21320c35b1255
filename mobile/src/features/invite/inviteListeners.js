import { hasChanged } from '../../store/hasChanged';
import { selectPendingInviteToken } from './inviteSlice';
import { savePendingInvite } from './inviteThunks';

export const startInviteListeners = (startListening) => {
  startListening({
    predicate: hasChanged(selectPendingInviteToken),
    // After a failed write the invite still opens; it only does not survive a restart.
    effect: (action, { dispatch }) => Promise.allSettled([dispatch(savePendingInvite())]),
  });
};
