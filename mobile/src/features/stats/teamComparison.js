import { isTeamPlaying } from '@buzzerlog/common/gameResult';
import { countGames } from '@buzzerlog/common/winRate';
import { calculateAdvantagePoints, calculateTotals } from './totals';

/**
 * Compares the counted `attendances` with the regular-season results of `teamId` in their seasons.
 * Returns `{ seasons, teamTotals, advantagePoints }`, or null without a complete comparison.
 */
export const compareWithTeam = (attendances, fixturesById, teamId) => {
  // A season is cached whole, so a missing result means that its season is absent or outdated.
  if (attendances.some(({ fixtureId }) => fixturesById.get(fixtureId)?.status !== 'final')) {
    return null;
  }
  const seasons = [...new Set(attendances.map(({ fixture }) => fixture.season))].sort();
  const teamTotals = calculateTotals(
    [...fixturesById.values()]
      .filter(({ season, seasonStage }) => seasonStage === 'regular' && seasons.includes(season))
      .filter((fixture) => isTeamPlaying(fixture, teamId))
      .map((fixture) => ({ fixture, cheeredTeamId: teamId })),
  );
  if (countGames(teamTotals) === 0) {
    return null;
  }
  const advantagePoints = calculateAdvantagePoints(calculateTotals(attendances), teamTotals);
  return { seasons, teamTotals, advantagePoints };
};
