const LEAGUE_FIELDS = ['gmkey', 'seasonGrade', 'gameCode', 'gameDate', 'tcodeH', 'tcodeA'];
const FIXTURE_FIELDS = ['id', 'date', 'tipoff', 'homeTeamId', 'awayTeamId', 'status'];
const MIN_HEADER_FIELD_COUNT = 3;

/** Returns one key for `homeTeamId`, `HOME_TEAM_ID` and `Home Team Id`. */
export const toFieldKey = (name) => name.toLowerCase().replace(/[\s_-]/g, '');

const countFields = (fields, fieldKeys) =>
  fields.filter((field) => fieldKeys.includes(toFieldKey(field))).length;

// The shapes are told apart by a count, so that a row with a missing field is still recognized and
// its error names that field.

export const isLeagueShape = (fieldKeys) =>
  countFields(LEAGUE_FIELDS, fieldKeys) > countFields(FIXTURE_FIELDS, fieldKeys);

export const isHeader = (fieldKeys) =>
  countFields([...LEAGUE_FIELDS, ...FIXTURE_FIELDS], fieldKeys) >= MIN_HEADER_FIELD_COUNT;
