import { normalizeText } from '@buzzerlog/common/text';
import { countGames } from '@buzzerlog/common/winRate';
import { selectRetainedTotals, updateAccount } from '../auth/authSlice';
import { queueAccountTask } from '../auth/queueAccountTask';
import { sendAuthorizedRequest } from '../auth/sessionThunks';
import { selectTotals } from '../stats/statsSelectors';
import { selectDesiredProfile, selectIsProfilePending } from './profileSelectors';

export const saveNickname = (nickname) => updateAccount({ nickname: normalizeText(nickname) });

export const joinRanking = (nickname) =>
  updateAccount({ nickname: normalizeText(nickname), rankingOn: true });

export const leaveRanking = () => updateAccount({ rankingOn: false });

/** Publishes this phone's totals in place of those retained at sign-in. */
export const resumeTotalsUpload = () => updateAccount({ retainedTotals: null });

/** Ends the pause if this phone's totals now cover at least as many games as the retained ones. */
export const resolveTotalsConflict = () => async (dispatch, getState) => {
  const retainedTotals = selectRetainedTotals(getState());
  if (retainedTotals && countGames(selectTotals(getState())) >= countGames(retainedTotals)) {
    await dispatch(resumeTotalsUpload());
  }
};

/** Sends the pending upload or deletion, if any. Call it inside `queueAccountTask`. */
export const sendPendingProfile = () => async (dispatch, getState) => {
  if (!selectIsProfilePending(getState())) {
    return;
  }
  await dispatch(updateAccount({ hasUnacknowledgedWrite: true }));
  const profile = selectDesiredProfile(getState());
  const acknowledgement = { acknowledgedProfile: profile, hasUnacknowledgedWrite: false };
  if (profile === null) {
    await dispatch(sendAuthorizedRequest((api, token) => api.deleteProfile(token)));
    await dispatch(updateAccount({ ...acknowledgement, retainedTotals: null }));
  } else {
    await dispatch(sendAuthorizedRequest((api, token) => api.putProfile(token, profile)));
    await dispatch(updateAccount(acknowledgement));
  }
};

/** Resolves once the server has the desired profile. If it rejects, the change stays pending. */
export const syncProfile = () => queueAccountTask(sendPendingProfile());
