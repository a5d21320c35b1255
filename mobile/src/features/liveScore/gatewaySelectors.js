import { selectAccount } from '../auth/authSlice';
import { selectIsResultPushOn } from '../notification/notificationSlice';
import { selectIsLiveOn } from './liveScoreSelectors';
import { selectCanHoldSocket } from './liveScoreSlice';

export const selectPushToken = (state) => selectAccount(state)?.pushToken ?? null;

export const selectNeedsRegistration = (state) =>
  selectIsLiveOn(state) || selectIsResultPushOn(state);

// `pushToken` stays stored until the backend confirms its deletion, also across restarts.
export const selectNeedsGateway = (state) =>
  selectCanHoldSocket(state) && (selectNeedsRegistration(state) || selectPushToken(state) !== null);
