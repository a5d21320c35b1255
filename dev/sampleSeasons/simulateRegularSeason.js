import { addDays } from '@buzzerlog/common/kstDate';
import { hashToFraction } from './hashToFraction.js';
import { simulateGame } from './simulateGame.js';

const ROUND_COUNT = 6;
const SATURDAY = 6;

// One week from Saturday. Each of the ten teams plays once on the weekend and once on a weekday.
const WEEKLY_SLOTS = [
  { dayOffset: 0, time: '14:00' },
  { dayOffset: 0, time: '14:00' },
  { dayOffset: 0, time: '16:30' },
  { dayOffset: 1, time: '14:00' },
  { dayOffset: 1, time: '16:30' },
  { dayOffset: 2, time: '19:00' },
  { dayOffset: 4, time: '19:00' },
  { dayOffset: 5, time: '19:00' },
  { dayOffset: 5, time: '19:00' },
  { dayOffset: 6, time: '19:00' },
];

/** Returns the first Saturday of October. */
const getOpeningDate = (startYear) => {
  const firstDate = `${startYear}-10-01`;
  return addDays(firstDate, SATURDAY - new Date(firstDate).getUTCDay());
};

/** Returns every pair of teams once, by the circle method: each five pairs use all ten teams. */
const listRoundRobinPairs = ([fixedTeam, ...rotatingTeams]) =>
  rotatingTeams.flatMap((_, offset) => {
    const teams = [fixedTeam, ...rotatingTeams.slice(offset), ...rotatingTeams.slice(0, offset)];
    return teams.slice(0, teams.length / 2).map((team, index) => [team, teams.at(-1 - index)]);
  });

const listMatchups = (teams, startYear, roundIndex) => {
  const getSortKey = (team) => hashToFraction(startYear, roundIndex, team.id);
  const shuffledTeams = teams.toSorted((first, second) => getSortKey(first) - getSortKey(second));
  return listRoundRobinPairs(shuffledTeams).map((pair) => {
    // The two teams alternate as host from round to round.
    const [first, second] = pair.toSorted((left, right) => left.id.localeCompare(right.id));
    const hostOffset = Math.round(hashToFraction(startYear, first.id, second.id));
    return (roundIndex + hostOffset) % 2 === 0
      ? { homeTeam: first, awayTeam: second }
      : { homeTeam: second, awayTeam: first };
  });
};

/** Returns the 270 final fixtures of a regular season, by tip-off. */
export const simulateRegularSeason = (teams, startYear) => {
  const openingDate = getOpeningDate(startYear);
  const rounds = Array.from({ length: ROUND_COUNT }, (_, roundIndex) =>
    listMatchups(teams, startYear, roundIndex),
  );
  return rounds.flat().map((matchup, gameIndex) => {
    const weekIndex = Math.floor(gameIndex / WEEKLY_SLOTS.length);
    const { dayOffset, time } = WEEKLY_SLOTS[gameIndex % WEEKLY_SLOTS.length];
    const date = addDays(openingDate, weekIndex * 7 + dayOffset);
    return simulateGame({ ...matchup, date, time, seasonStage: 'regular' });
  });
};
