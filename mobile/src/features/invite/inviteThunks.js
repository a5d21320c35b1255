import { queueWrite } from '../../store/queueWrite';
import { sendAuthorizedRequest } from '../auth/sessionThunks';
import { syncProfile } from '../ranking/profileThunks';
import { selectPendingInviteToken } from './inviteSlice';

export const savePendingInvite = () =>
  queueWrite((dispatch, getState, { inviteRepository }) =>
    inviteRepository.writePendingToken(selectPendingInviteToken(getState())),
  );

/** Resolves to `{ token, url, expiresAt }`. The backend requires the sender's profile first. */
export const createInvite = (fixtureId) => async (dispatch) => {
  await dispatch(syncProfile());
  return dispatch(sendAuthorizedRequest((api, token) => api.createInvite(token, fixtureId)));
};

/** Resolves to `{ senderNickname, fixture }`, or rejects with the reason that accepting would fail. */
export const fetchInvite = (inviteToken) => async (dispatch, getState, dependencies) => {
  try {
    return await dispatch(sendAuthorizedRequest((api, token) => api.getInvite(token, inviteToken)));
  } catch (error) {
    if (error.code !== 'UNAUTHORIZED') {
      throw error;
    }
    // The user is signed out, possibly by this request, and may still read the invite.
    return dependencies.api.getInvite(null, inviteToken);
  }
};

export const acceptInvite = (inviteToken) => async (dispatch) => {
  await dispatch(syncProfile());
  await dispatch(sendAuthorizedRequest((api, token) => api.acceptInvite(token, inviteToken)));
};
