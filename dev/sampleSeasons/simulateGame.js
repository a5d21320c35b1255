import { getSeasonOfDate } from '@buzzerlog/common/season';
import { hashToFraction } from './hashToFraction.js';

const MIN_QUARTER_POINTS = 10;
const QUARTER_POINT_RANGE = 16;
const MAX_STRENGTH_POINTS = 11;
const HOME_ADVANTAGE_POINTS = 2;

const simulateScore = (date, teamId) => {
  let score = hashToFraction(getSeasonOfDate(date), teamId) * MAX_STRENGTH_POINTS;
  for (let quarter = 1; quarter <= 4; quarter += 1) {
    score += MIN_QUARTER_POINTS + hashToFraction(date, teamId, quarter) * QUARTER_POINT_RANGE;
  }
  return Math.round(score);
};

/** Returns a final fixture whose score depends only on its date and teams. */
export const simulateGame = ({ date, time, homeTeam, awayTeam, seasonStage }) => {
  const homeScore = simulateScore(date, homeTeam.id) + HOME_ADVANTAGE_POINTS;
  const awayScore = simulateScore(date, awayTeam.id);
  return {
    id: `sample-${date.replaceAll('-', '')}-${homeTeam.id}-${awayTeam.id}`,
    date,
    tipoff: `${date}T${time}:00+09:00`,
    homeTeamId: homeTeam.id,
    awayTeamId: awayTeam.id,
    arena: homeTeam.arena,
    // A game cannot end in a tie.
    homeScore: homeScore === awayScore ? homeScore + 1 : homeScore,
    awayScore,
    status: 'final',
    season: getSeasonOfDate(date),
    seasonStage,
  };
};
