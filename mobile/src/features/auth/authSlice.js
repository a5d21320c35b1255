import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';
import { queueWrite } from '../../store/queueWrite';

const authSlice = createSlice({
  name: 'auth',
  // `account` is null or has the shape of `isStoredAccount`. The token is only in the keychain.
  initialState: { account: null, hasSessionExpired: false },
  reducers: {
    signedIn: (state, { payload: account }) => ({ account, hasSessionExpired: false }),
    signedOut: (state, { payload: { hasSessionExpired } }) => ({
      account: null,
      hasSessionExpired,
    }),
    accountSaved: (state, { payload: account }) => {
      state.account = account;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (state, { payload }) => {
      state.account = payload.account ?? null;
    });
  },
  selectors: {
    selectAccount: (state) => state.account,
    selectIsSignedIn: (state) => state.account !== null,
    selectSignedInUserId: (state) => state.account?.userId ?? null,
    selectNickname: (state) => state.account?.nickname ?? null,
    selectIsRankingOn: (state) => state.account?.rankingOn ?? false,
    selectRetainedTotals: (state) => state.account?.retainedTotals ?? null,
    selectHasSessionExpired: (state) => state.hasSessionExpired,
  },
});

export const authReducer = authSlice.reducer;
export const { signedIn, signedOut } = authSlice.actions;
export const {
  selectAccount,
  selectIsSignedIn,
  selectSignedInUserId,
  selectNickname,
  selectIsRankingOn,
  selectRetainedTotals,
  selectHasSessionExpired,
} = authSlice.selectors;

/** Stores `changes` to the account. It does nothing after a sign-out. */
export const updateAccount = (changes) =>
  queueWrite(async (dispatch, getState, { accountRepository }) => {
    if (selectIsSignedIn(getState())) {
      const account = { ...selectAccount(getState()), ...changes };
      await accountRepository.writeAccount(account);
      dispatch(authSlice.actions.accountSaved(account));
    }
  });
