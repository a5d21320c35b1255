import { createSelector } from '@reduxjs/toolkit';
import { selectAttendances } from '../attendance/attendanceSelectors';
import { selectMyTeamId } from '../settings/settingsSlice';
import { findLuckyCharms } from './luckyCharms';
import { calculateSplit, calculateTotals, filterCountedAttendances } from './totals';

export const selectCountedAttendances = createSelector(
  [selectAttendances, selectMyTeamId],
  filterCountedAttendances,
);

export const selectTotals = createSelector([selectCountedAttendances], calculateTotals);

export const selectLuckyCharms = createSelector([selectCountedAttendances], findLuckyCharms);

export const selectSeasonSplit = createSelector([selectCountedAttendances], (attendances) =>
  calculateSplit(attendances, ({ fixture }) => [fixture.season]),
);
