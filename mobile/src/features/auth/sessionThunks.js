import { ApiError, KEYCHAIN_ERROR } from '../../api/ApiError';
import { queueWrite } from '../../store/queueWrite';
import { selectSignedInUserId, signedOut } from './authSlice';

/** Signs `userId` out on this phone, unless that has already happened. Records are kept. */
export const clearAccount = (userId, { hasSessionExpired }) =>
  queueWrite(async (dispatch, getState, { accountRepository }) => {
    if (userId !== null && userId === selectSignedInUserId(getState())) {
      await accountRepository.clearAccount();
      dispatch(signedOut({ hasSessionExpired }));
    }
  });

/**
 * Resolves to the signed-in user's token, or to null while signed out. A keychain without that
 * user's token signs them out. An unreadable keychain rejects, and signs nobody out.
 */
export const readSessionToken =
  () =>
  async (dispatch, getState, { keychain }) => {
    const userId = selectSignedInUserId(getState());
    if (userId === null) {
      return null;
    }
    const session = await keychain.readSession().catch((error) => {
      throw new ApiError(KEYCHAIN_ERROR, error.message);
    });
    if (session?.userId !== userId) {
      await dispatch(clearAccount(userId, { hasSessionExpired: true }));
      return null;
    }
    return session.token;
  };

/** Signs the user out if `token`, which the backend refused, is still the current one. */
export const reportRefusedToken = (token) => async (dispatch, getState) => {
  const userId = selectSignedInUserId(getState());
  if (token === (await dispatch(readSessionToken()))) {
    await dispatch(clearAccount(userId, { hasSessionExpired: true }));
  }
};

/** Resolves to the result of `sendRequest(api, token)`, and reports the token if it is refused. */
export const sendAuthorizedRequest =
  (sendRequest) =>
  async (dispatch, getState, { api }) => {
    const token = await dispatch(readSessionToken());
    if (token === null) {
      throw new ApiError('UNAUTHORIZED', 'token is null because no user is signed in');
    }
    try {
      return await sendRequest(api, token);
    } catch (error) {
      if (error.code === 'UNAUTHORIZED') {
        await dispatch(reportRefusedToken(token));
      }
      throw error;
    }
  };
