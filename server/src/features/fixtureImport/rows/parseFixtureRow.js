import { resolveArena } from '../../arena/arenas.js';
import { TEAMS } from '../../team/teams.js';
import { readScores, readSeason, readTeamIds, validateTipoffDate } from './gameFields.js';

const TEAM_IDS = TEAMS.map(({ id }) => id);
const STATUSES = ['scheduled', 'live', 'final', 'postponed'];
const SEASON_STAGES = ['regular', 'playoffs', 'finals'];
const QUARTER_RANGE = { min: 1, max: 20 };
// A spreadsheet reads 04:12 as a time of day and saves it as 4:12 or 04:12:00.
const GAME_CLOCK_PATTERN = /^([01]?\d):([0-5]\d)(?::00)?$/;

const readTeamId = (row, field) => row.readEnum(field, TEAM_IDS);

const readOptionalText = (row, field) => (row.hasValue(field) ? row.readText(field) : undefined);

const readGameClock = (row) => {
  const [, minutes, seconds] = row.readMatch(
    'gameClock',
    GAME_CLOCK_PATTERN,
    'minutes and seconds such as 04:12',
  );
  return `${minutes.padStart(2, '0')}:${seconds}`;
};

const readEndedAt = (row, date, tipoff) => {
  if (!row.hasValue('endedAt')) {
    // Only a JSON null clears the stored value. An empty cell counts as omitted.
    return row.getRawValue('endedAt') === null ? null : undefined;
  }
  const endedAt = row.readDateTime('endedAt', date);
  if (endedAt < tipoff) {
    throw row.createError('endedAt', `after the tip-off at ${tipoff}`);
  }
  return endedAt;
};

/** Parses a row in the API's `Fixture` shape. */
export const parseFixtureRow = (row) => {
  const date = row.readDate('date');
  const tipoff = row.readDateTime('tipoff', date);
  validateTipoffDate(row, 'tipoff', { date, tipoff });
  const status = row.readEnum('status', STATUSES);
  return {
    id: row.readText('id'),
    date,
    tipoff,
    ...readTeamIds(row, ['homeTeamId', 'awayTeamId'], readTeamId),
    ...resolveArena({
      arenaId: readOptionalText(row, 'arenaId'),
      arena: row.readText('arena'),
      arenaKo: readOptionalText(row, 'arenaKo'),
    }),
    ...readScores(row, ['homeScore', 'awayScore'], status),
    status,
    season: readSeason(row, 'season', date),
    seasonStage: row.hasValue('seasonStage')
      ? row.readEnum('seasonStage', SEASON_STAGES)
      : undefined,
    quarter: row.hasValue('quarter') ? row.readInteger('quarter', QUARTER_RANGE) : null,
    gameClock: row.hasValue('gameClock') ? readGameClock(row) : null,
    endedAt: readEndedAt(row, date, tipoff),
  };
};
