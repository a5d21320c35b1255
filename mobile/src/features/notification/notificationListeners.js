import { refreshSucceeded } from '../fixture/fixtureSlice';
import { notifyResults } from './notificationThunks';

export const startNotificationListeners = (startListening) => {
  // A refresh finds the results that the socket missed.
  startListening({
    actionCreator: refreshSucceeded,
    effect: (action, { dispatch }) => dispatch(notifyResults()),
  });
};
