import { getSeasonOfDate } from '@buzzerlog/common/season';
import { findArenaById } from '../../server/src/features/arena/arenas.js';
import { TEAMS } from '../../server/src/features/team/teams.js';

/**
 * Returns a complete `Fixture`: by default jkj 100-64 samsung, final, on 2026-12-31 at 19:00.
 * Fields that `overrides` omits follow its date, teams, `arenaId` and status.
 */
export const buildFixture = (overrides = {}) => {
  const {
    date = '2026-12-31',
    homeTeamId = 'jkj',
    awayTeamId = 'samsung',
    status = 'final',
  } = overrides;
  const homeTeam = TEAMS.find(({ id }) => id === homeTeamId);
  const hasStarted = status === 'live' || status === 'final';
  return {
    id: `${date.replaceAll('-', '')}-${homeTeamId}-${awayTeamId}`,
    date,
    tipoff: `${date}T19:00:00+09:00`,
    homeTeamId,
    awayTeamId,
    ...(findArenaById(overrides.arenaId) ?? findArenaById(homeTeam.arenaId)),
    homeScore: hasStarted ? 100 : null,
    awayScore: hasStarted ? 64 : null,
    status,
    season: getSeasonOfDate(date),
    seasonStage: 'regular',
    quarter: null,
    gameClock: null,
    endedAt: null,
    reportedAt: null,
    ...overrides,
  };
};
