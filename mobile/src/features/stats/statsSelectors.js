import { createSelector } from '@reduxjs/toolkit';
import { selectAttendances } from '../attendance/attendanceSelectors';
import { selectMyTeamId } from '../settings/settingsSlice';
import {
  calculateSplit,
  calculateTotals,
  filterCountedAttendances,
  filterStartedAttendances,
} from './totals';

export const selectCountedAttendances = createSelector(
  [selectAttendances, selectMyTeamId],
  filterCountedAttendances,
);

export const selectStartedAttendances = createSelector(
  [selectAttendances],
  filterStartedAttendances,
);

export const selectTotals = createSelector([selectCountedAttendances], calculateTotals);

export const selectSeasonSplit = createSelector([selectCountedAttendances], (attendances) =>
  calculateSplit(attendances, ({ fixture }) => [fixture.season]),
);

/** The seasons with a started game, newest first. */
export const selectStatsSeasons = createSelector([selectStartedAttendances], (attendances) => [
  ...new Set(attendances.map(({ fixture }) => fixture.season)),
]);
