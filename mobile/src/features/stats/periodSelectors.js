// Each selector takes `(state, season)`. The period is that season, or all time if it is null.

import { createSelector } from '@reduxjs/toolkit';
import { EMPTY_FILTERS, filterAttendances } from '../attendance/recordFilters';
import { selectFixturesById } from '../fixture/fixtureSelectors';
import { selectMyTeamId } from '../settings/settingsSlice';
import { findBiggestWin } from './biggestWin';
import { buildCharmTables, findLuckyCharms } from './luckyCharms';
import { calculateSplits } from './splits';
import { selectCountedAttendances, selectStartedAttendances } from './statsSelectors';
import { findStreaks } from './streaks';
import { compareWithTeam } from './teamComparison';
import { calculateTotals } from './totals';
import { calculateTrend } from './trend';

const createPeriodSelector = (selectAllAttendances) =>
  createSelector([selectAllAttendances, (state, season) => season], (attendances, season) =>
    filterAttendances(attendances, { ...EMPTY_FILTERS, season }),
  );

export const selectCountedInPeriod = createPeriodSelector(selectCountedAttendances);

export const selectStartedInPeriod = createPeriodSelector(selectStartedAttendances);

export const selectPeriodTotals = createSelector([selectCountedInPeriod], calculateTotals);

export const selectTrend = createSelector([selectCountedInPeriod], calculateTrend);

export const selectStreaks = createSelector([selectCountedInPeriod], findStreaks);

export const selectBiggestWin = createSelector([selectCountedInPeriod], findBiggestWin);

export const selectSplits = createSelector([selectCountedInPeriod], calculateSplits);

export const selectCharmTables = createSelector([selectCountedInPeriod], buildCharmTables);

export const selectLuckyCharms = createSelector([selectCountedInPeriod], findLuckyCharms);

export const selectTeamComparison = createSelector(
  [selectCountedInPeriod, selectFixturesById, selectMyTeamId],
  compareWithTeam,
);
