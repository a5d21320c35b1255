// Rules that both row shapes share. Each function takes the field names of the caller's shape.

import { FIRST_SEASON, getSeasonOfDate } from '@buzzerlog/common/season';

const SCORE_RANGE = { min: 0, max: 999 };
const SEASON_PATTERN = /^(\d{4}) ?[\p{Pd}/~] ?(?:20)?(\d{2})$/u;

/** Clients find a game by the season of its date, so the row's season must agree with `date`. */
export const readSeason = (row, field, date) => {
  const [, startYear, endYear] = row.readMatch(field, SEASON_PATTERN, 'a season such as 2026-27');
  const season = `${startYear}-${endYear}`;
  if (season < FIRST_SEASON) {
    throw row.createError(field, `${FIRST_SEASON} or later`);
  }
  if (season !== getSeasonOfDate(date)) {
    throw row.createError(field, `${getSeasonOfDate(date)} for a game on ${date}`);
  }
  return season;
};

export const validateTipoffDate = (row, field, { date, tipoff }) => {
  if (!tipoff.startsWith(date)) {
    throw row.createError(field, `on the row's date, ${date}, in KST`);
  }
};

export const readTeamIds = (row, [homeField, awayField], readTeamId) => {
  const homeTeamId = readTeamId(row, homeField);
  const awayTeamId = readTeamId(row, awayField);
  if (homeTeamId === awayTeamId) {
    throw row.createError(awayField, `a different team from ${homeField}`);
  }
  return { homeTeamId, awayTeamId };
};

export const readScores = (row, [homeField, awayField], status) => {
  const readScore = (field) =>
    status === 'final' || row.hasValue(field) ? row.readInteger(field, SCORE_RANGE) : null;
  const homeScore = readScore(homeField);
  const awayScore = readScore(awayField);
  if (status === 'final' && homeScore === awayScore) {
    throw row.createError(awayField, `different from ${homeField} in a final game`);
  }
  return { homeScore, awayScore };
};
