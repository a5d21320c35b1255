import { isAnyOf } from '@reduxjs/toolkit';
import { refreshFailed, refreshSucceeded } from '../fixture/fixtureSlice';
import { notifyResults } from './notificationThunks';

export const startNotificationListeners = (startListening) => {
  // A refresh finds the results that the socket missed, even if it fails for another season.
  startListening({
    matcher: isAnyOf(refreshSucceeded, refreshFailed),
    effect: (action, { dispatch }) => dispatch(notifyResults()),
  });
};
