import { countGames } from '@buzzerlog/common/winRate';
import { queueWrite } from '../../store/queueWrite';
import { sendPendingProfile } from '../ranking/profileThunks';
import { selectLanguage } from '../settings/settingsSlice';
import { selectTotals } from '../stats/statsSelectors';
import { selectIsRankingOn, selectIsSignedIn, selectSignedInUserId, signedIn } from './authSlice';
import { queueAccountTask } from './queueAccountTask';
import { clearAccount, sendAuthorizedRequest } from './sessionThunks';

const buildAccount = ({ userId, email, profile }, localTotals) => {
  const hasMoreGames = profile !== null && countGames(profile) > countGames(localTotals);
  return {
    userId,
    email,
    nickname: profile?.nickname ?? null,
    rankingOn: profile !== null,
    retainedTotals: hasMoreGames ? { wins: profile.wins, losses: profile.losses } : null,
    acknowledgedProfile: profile,
    hasUnacknowledgedWrite: false,
    pushToken: null,
  };
};

const saveNewAccount = (serverAccount) =>
  queueWrite(async (dispatch, getState, { accountRepository }) => {
    const account = buildAccount(serverAccount, selectTotals(getState()));
    await accountRepository.writeAccount(account);
    dispatch(signedIn(account));
  });

export const requestSignInCode =
  (email) =>
  (dispatch, getState, { api }) =>
    api.requestCode({ email, language: selectLanguage(getState()) });

/** Consumes `code`, and resolves to the session for `signIn`. */
export const verifySignInCode =
  (email, code) =>
  (dispatch, getState, { api }) =>
    api.verifyCode({ email, code });

/** Stores `session`, and restores its user's nickname and ranking consent from the server. */
export const signIn = (session) =>
  queueAccountTask(async (dispatch, getState, { api, keychain }) => {
    const serverAccount = await api.getAccount(session.token);
    await keychain.writeSession(session);
    await dispatch(saveNewAccount(serverAccount));
  });

/** Works offline, except that a pending profile deletion must reach the server first. */
export const signOut = () =>
  queueAccountTask(async (dispatch, getState) => {
    const userId = selectSignedInUserId(getState());
    if (!selectIsRankingOn(getState())) {
      await dispatch(sendPendingProfile());
    }
    await Promise.allSettled([
      dispatch(sendAuthorizedRequest((api, token) => api.revokeToken(token))),
    ]);
    await dispatch(clearAccount(userId, { hasSessionExpired: false }));
  });

export const deleteAccount = () =>
  queueAccountTask(async (dispatch, getState) => {
    const userId = selectSignedInUserId(getState());
    await dispatch(sendAuthorizedRequest((api, token) => api.deleteAccount(token)));
    await dispatch(clearAccount(userId, { hasSessionExpired: false }));
  });

/** Deletes a token that has no signed-in user. A failure is retried at the next app open. */
export const discardOrphanedSession = () =>
  queueAccountTask(async (dispatch, getState, { keychain }) => {
    if (!selectIsSignedIn(getState())) {
      await Promise.allSettled([keychain.deleteSession()]);
    }
  });
