import { nanoid } from '@reduxjs/toolkit';
import { queueWrite } from '../../store/queueWrite';
import { selectIsRankingOn, selectIsSignedIn, updateAccount } from '../auth/authSlice';
import { sendAuthorizedRequest } from '../auth/sessionThunks';
import { syncProfile } from './profileThunks';
import {
  rankingFailed,
  rankingRequested,
  rankingSaved,
  selectLatestRequestId,
} from './rankingSlice';

const fetchRankingAfterSync = () => async (dispatch) => {
  await dispatch(syncProfile());
  return dispatch(sendAuthorizedRequest((api, token) => api.getRanking(token)));
};

// A later request or a sign-out makes `requestId` outdated.
const saveRanking = (requestId, rows) =>
  queueWrite(async (dispatch, getState, { accountRepository }) => {
    if (requestId === selectLatestRequestId(getState())) {
      await accountRepository.writeRanking(rows);
      dispatch(rankingSaved(rows));
    }
  });

/** Sends any pending profile change, then updates the cached ranking. It never rejects. */
export const refreshRanking = () => async (dispatch, getState) => {
  if (!selectIsSignedIn(getState())) {
    return;
  }
  const requestId = nanoid();
  dispatch(rankingRequested(requestId));
  try {
    let rows = await dispatch(fetchRankingAfterSync());
    const hasServerProfile = rows.length > 0;
    if (hasServerProfile !== selectIsRankingOn(getState())) {
      // A write that timed out can reach the server after the write that superseded it.
      await dispatch(updateAccount({ hasUnacknowledgedWrite: true }));
      rows = await dispatch(fetchRankingAfterSync());
    }
    await dispatch(saveRanking(requestId, rows));
  } catch {
    dispatch(rankingFailed(requestId));
  }
};

export const removeFriend = (userId) => async (dispatch) => {
  await dispatch(sendAuthorizedRequest((api, token) => api.deleteFriend(token, userId)));
  await dispatch(refreshRanking());
};
