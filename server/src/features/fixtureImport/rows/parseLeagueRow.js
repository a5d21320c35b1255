import { addDays } from '@buzzerlog/common/kstDate';
import { resolveArena } from '../../arena/arenas.js';
import { readScores, readSeason, readTeamIds, validateTipoffDate } from './gameFields.js';

const FIRST_DIVISION_GRADE = 1;
const REGULATION_QUARTER_COUNT = 4;
const SEASON_STAGE_BY_GAME_CODE = new Map([
  [1, 'regular'],
  [3, 'playoffs'],
  [4, 'finals'],
]);

// A club that was sold has one code for each owner.
const TEAM_ID_BY_CODE = new Map([
  [6, 'kt'],
  [10, 'mobis'],
  [16, 'db'],
  [30, 'sono'],
  [35, 'samsung'],
  [50, 'lg'],
  [55, 'sk'],
  [60, 'kcc'],
  [64, 'kogas'],
  [65, 'kogas'],
  [66, 'sono'],
  [70, 'jkj'],
  [73, 'sono'],
]);

// Codes are compared as numbers, because a spreadsheet saves 06 as 6.
const readNumericCode = (row, field, expected) =>
  Number(row.readMatch(field, /^\d+$/, expected)[0]);

const readTeamId = (row, field) => {
  const expected = 'the code of a KBL team';
  const teamId = TEAM_ID_BY_CODE.get(readNumericCode(row, field, expected));
  if (!teamId) {
    throw row.createError(field, expected);
  }
  return teamId;
};

const readFlag = (row, field) => row.readInteger(field, { min: 0, max: 1 }) === 1;

const readStatus = (row) => {
  if (readFlag(row, 'isEnded')) {
    return 'final';
  }
  return readFlag(row, 'isStarted') ? 'live' : 'scheduled';
};

const readTimeOnDate = (row, field, date) => {
  const expected = 'a time such as 1900';
  const text = row.readCode(field, expected);
  if (text.includes(':')) {
    return row.readDateTime(field, date);
  }
  // A spreadsheet saves 0007 as 7.
  const match = /^([01]\d|2[0-3])([0-5]\d)$/.exec(text.padStart(4, '0'));
  if (!match) {
    throw row.createError(field, expected);
  }
  return `${date}T${match[1]}:${match[2]}:00+09:00`;
};

const readEndedAt = (row, date, tipoff) => {
  // The league writes an unknown end as 0000.
  if (!row.hasValue('gameEnd') || readTimeOnDate(row, 'gameEnd', date).includes('T00:00:00')) {
    return undefined;
  }
  const endedAt = readTimeOnDate(row, 'gameEnd', date);
  return endedAt < tipoff ? readTimeOnDate(row, 'gameEnd', addDays(date, 1)) : endedAt;
};

const readQuarter = (row) => {
  if (!row.hasValue('playingQuarter')) {
    return null;
  }
  const [, quarter, overtime] = row.readMatch(
    'playingQuarter',
    /^(?:x|q([1-4])|eq([1-9]))$/,
    'Q1 to Q4, EQ1 to EQ9, or X',
  );
  if (overtime) {
    return REGULATION_QUARTER_COUNT + Number(overtime);
  }
  return quarter ? Number(quarter) : null;
};

const readSeasonStage = (row) =>
  row.readInteger('seasonGrade', { min: 0, max: 99 }) === FIRST_DIVISION_GRADE
    ? SEASON_STAGE_BY_GAME_CODE.get(readNumericCode(row, 'gameCode', 'a numeric code such as 01'))
    : undefined;

/** Parses a row of the league's match list. Returns null if it is not a league game. */
export const parseLeagueRow = (row) => {
  const seasonStage = readSeasonStage(row);
  if (!seasonStage) {
    return null;
  }
  const date = row.readDate('gameDate');
  const tipoff = readTimeOnDate(row, 'gameStart', date);
  validateTipoffDate(row, 'gameStart', { date, tipoff });
  const { homeTeamId, awayTeamId } = readTeamIds(row, ['tcodeH', 'tcodeA'], readTeamId);
  const status = readStatus(row);
  return {
    id: `${date.replaceAll('-', '')}-${homeTeamId}-${awayTeamId}`,
    gameKey: row.readText('gmkey').toUpperCase(),
    date,
    tipoff,
    homeTeamId,
    awayTeamId,
    ...resolveArena({ arena: row.readText('stadiumnameF') }),
    ...readScores(row, ['scoreH', 'scoreA'], status),
    status,
    season: readSeason(row, 'seasonName1', date),
    seasonStage,
    quarter: status === 'live' ? readQuarter(row) : null,
    gameClock: null,
    endedAt: status === 'final' ? readEndedAt(row, date, tipoff) : null,
  };
};
