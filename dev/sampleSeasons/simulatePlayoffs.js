import { getGameResult, isTeamPlaying } from '@buzzerlog/common/gameResult';
import { addDays } from '@buzzerlog/common/kstDate';
import { simulateGame } from './simulateGame.js';

export const PLAYOFF_INTERVAL_DAYS = 2;

// `dayOffset` counts from the last day of the regular season.
const QUARTERFINALS = { dayOffset: 4, requiredWinCount: 3, seasonStage: 'playoffs' };
const SEMIFINALS = { dayOffset: 15, requiredWinCount: 3, seasonStage: 'playoffs' };
const FINALS = { dayOffset: 27, requiredWinCount: 4, seasonStage: 'finals' };

const LOWER_SEED_HOME_GAME_NUMBERS = [3, 4, 6];

const countWins = (fixtures, team) =>
  fixtures.filter(
    (fixture) => isTeamPlaying(fixture, team.id) && getGameResult(fixture, team.id) === 'win',
  ).length;

const simulateSeries = ([higherSeed, lowerSeed], startDate, { requiredWinCount, seasonStage }) => {
  const fixtures = [];
  let winner;
  while (!winner) {
    const [homeTeam, awayTeam] = LOWER_SEED_HOME_GAME_NUMBERS.includes(fixtures.length + 1)
      ? [lowerSeed, higherSeed]
      : [higherSeed, lowerSeed];
    const date = addDays(startDate, fixtures.length * PLAYOFF_INTERVAL_DAYS);
    fixtures.push(simulateGame({ date, time: '19:00', homeTeam, awayTeam, seasonStage }));
    winner = [homeTeam, awayTeam].find((team) => countWins(fixtures, team) === requiredWinCount);
  }
  return { fixtures, winner };
};

/** Returns the final fixtures of the playoffs of the six best teams. The top two have a bye. */
export const simulatePlayoffs = (teams, regularFixtures) => {
  const seeds = teams.toSorted(
    (first, second) => countWins(regularFixtures, second) - countWins(regularFixtures, first),
  );
  const playoffFixtures = [];

  // The two halves of the bracket play on alternate days. Returns the winner.
  const addSeries = (round, bracketIndex, pair) => {
    const startDate = addDays(regularFixtures.at(-1).date, round.dayOffset + bracketIndex);
    const seededPair = seeds.filter((team) => pair.includes(team));
    const { fixtures, winner } = simulateSeries(seededPair, startDate, round);
    playoffFixtures.push(...fixtures);
    return winner;
  };

  const firstSemifinalist = addSeries(QUARTERFINALS, 0, [seeds[3], seeds[4]]);
  const secondSemifinalist = addSeries(QUARTERFINALS, 1, [seeds[2], seeds[5]]);
  const firstFinalist = addSeries(SEMIFINALS, 0, [seeds[0], firstSemifinalist]);
  const secondFinalist = addSeries(SEMIFINALS, 1, [seeds[1], secondSemifinalist]);
  addSeries(FINALS, 0, [firstFinalist, secondFinalist]);
  return playoffFixtures;
};
