import { createSelector } from '@reduxjs/toolkit';
import {
  selectAccount,
  selectIsRankingOn,
  selectNickname,
  selectRetainedTotals,
} from '../auth/authSlice';
import { selectTotals } from '../stats/statsSelectors';

const PROFILE_FIELDS = ['nickname', 'wins', 'losses'];

const isSameProfile = (first, second) =>
  PROFILE_FIELDS.every((field) => first?.[field] === second?.[field]);

/** The totals that friends see while ranking is on. */
export const selectPublishedTotals = (state) => selectRetainedTotals(state) ?? selectTotals(state);

/** The profile that the server should have, or null. Its identity changes only with its values. */
export const selectDesiredProfile = createSelector(
  [
    selectIsRankingOn,
    selectNickname,
    (state) => selectPublishedTotals(state).wins,
    (state) => selectPublishedTotals(state).losses,
  ],
  (isRankingOn, nickname, wins, losses) => (isRankingOn ? { nickname, wins, losses } : null),
);

export const selectIsProfilePending = (state) => {
  const account = selectAccount(state);
  return (
    account !== null &&
    (account.hasUnacknowledgedWrite ||
      !isSameProfile(selectDesiredProfile(state), account.acknowledgedProfile))
  );
};

export const selectIsDeletionPending = (state) =>
  !selectIsRankingOn(state) && selectIsProfilePending(state);
