import { countGames } from '@buzzerlog/common/winRate';
import { createSelector } from '@reduxjs/toolkit';
import { findMaxBy } from '../../utils/collections';
import { getAttendanceResult } from '../attendance/attendanceModel';
import { getFixtureTeam } from '../fixture/seasonTeams';
import { findBiggestWin } from '../stats/biggestWin';
import { findLuckyCharms } from '../stats/luckyCharms';
import { selectCountedInPeriod } from '../stats/periodSelectors';
import { findStreaks } from '../stats/streaks';
import { calculateSplit, calculateTotals } from '../stats/totals';

/** `attendances` are one season's counted records, newest first. Returns null without any. */
const summarizeSeason = (attendances) => {
  if (attendances.length === 0) {
    return null;
  }
  const [{ fixture: latestFixture, cheeredTeamId }] = attendances;
  const arenaRows = calculateSplit(attendances, ({ fixture }) => [fixture.arenaId]);
  return {
    season: latestFixture.season,
    team: getFixtureTeam(latestFixture, cheeredTeamId),
    totals: calculateTotals(attendances),
    results: attendances.map(getAttendanceResult).reverse(),
    biggestWin: findBiggestWin(attendances),
    longestWinStreak: findStreaks(attendances).longestWin,
    charms: findLuckyCharms(attendances),
    mostVisitedArenaId: findMaxBy(arenaRows, countGames).key,
  };
};

export const selectSeasonSummary = createSelector([selectCountedInPeriod], summarizeSeason);
