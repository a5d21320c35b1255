import { isAnyOf } from '@reduxjs/toolkit';
import { appOpened } from '../../store/lifecycleSlice';
import { signedOut } from './authSlice';
import { discardOrphanedSession } from './authThunks';

export const startAuthListeners = (startListening) => {
  startListening({
    // App opens are included because iOS keeps keychain items when the app is reinstalled.
    matcher: isAnyOf(signedOut, appOpened),
    effect: (action, { dispatch }) => dispatch(discardOrphanedSession()),
  });
};
