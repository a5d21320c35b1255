import { DAY_MS, HOUR_MS, toKstDate } from '@buzzerlog/common/kstDate';
import { PLAYOFF_INTERVAL_DAYS, simulatePlayoffs } from './simulatePlayoffs.js';
import { simulateRegularSeason } from './simulateRegularSeason.js';

const GAME_DURATION_MS = 2 * HOUR_MS;

const simulateSeason = (teams, startYear) => {
  const regularFixtures = simulateRegularSeason(teams, startYear);
  return [...regularFixtures, ...simulatePlayoffs(teams, regularFixtures)];
};

const hasEnded = (fixture, timestamp) => Date.parse(fixture.tipoff) + GAME_DURATION_MS <= timestamp;

// A playoff game is listed when the game before it ends, so a listed game is never withdrawn.
const isListed = (fixture, now) =>
  fixture.seasonStage === 'regular' || hasEnded(fixture, now + PLAYOFF_INTERVAL_DAYS * DAY_MS);

const removeResult = (fixture) => ({
  ...fixture,
  homeScore: null,
  awayScore: null,
  status: 'scheduled',
});

/**
 * Returns import rows for two finished seasons and the current or next one, as of the timestamp
 * `now`. A later `now` adds results and changes none, so that stored tickets stay valid.
 */
export const generateSampleFixtures = (teams, now) => {
  const year = Number(toKstDate(now).slice(0, 4));
  const lastFinalsGame = simulateSeason(teams, year - 1).at(-1);
  const newestStartYear = hasEnded(lastFinalsGame, now) ? year : year - 1;

  return [newestStartYear - 2, newestStartYear - 1, newestStartYear]
    .flatMap((startYear) => simulateSeason(teams, startYear))
    .filter((fixture) => isListed(fixture, now))
    .map((fixture) => (hasEnded(fixture, now) ? fixture : removeResult(fixture)));
};
