import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';

const inviteSlice = createSlice({
  name: 'invite',
  // The token of the invite that the user has opened and not yet answered.
  initialState: { pendingToken: null },
  reducers: {
    inviteOpened: (state, { payload: inviteToken }) => {
      state.pendingToken = inviteToken;
    },
    inviteClosed: (state) => {
      state.pendingToken = null;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (state, { payload }) => {
      state.pendingToken = payload.pendingInviteToken ?? null;
    });
  },
  selectors: { selectPendingInviteToken: (state) => state.pendingToken },
});

export const inviteReducer = inviteSlice.reducer;
export const { inviteOpened, inviteClosed } = inviteSlice.actions;
export const { selectPendingInviteToken } = inviteSlice.selectors;
