import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  convertJsonToRows,
  parseRows,
} from '../../../../../server/src/features/fixtureImport/rows/parseRows.js';
import { buildFixture } from '../../../../fakeServer/buildFixture.js';
import { buildLeagueRow, LIVE_FIELDS } from '../../../support/buildLeagueRow.js';

const LEAGUE_ROW = buildLeagueRow();
const LIVE_LEAGUE_ROW = buildLeagueRow(LIVE_FIELDS);
const FIXTURE_ROW = buildFixture();

const DATE_SPELLINGS = [
  20261231,
  '46387',
  '20,261,231',
  '2026/12/31',
  '2026. 12. 31.',
  '2026년 12월 31일 목요일',
  '2026.12.31 (목)',
  '2026-12-31 00:00:00',
  '12/31/2026',
  '31.12.2026',
  '31-Dec-26',
  'Dec 31, 2026',
  'Thursday, December 31st, 2026',
  '２０２６－１２－３１',
];
const TIPOFF_SPELLINGS = [
  '2026-12-31T10:00:00.000Z',
  '2026-12-31T02:00:00-08:00',
  '2026-12-31 19:00:00+09',
  '2026-12-31 19:00',
  '12/31/2026 7:00 PM',
  '2026. 12. 31. 오후 7:00:00',
  '19:00',
];

// [row, source field, source value, report field, expected value]
const VALID_CASES = [
  [LEAGUE_ROW, 'tcodeH', '6', 'homeTeamId', 'kt'],
  [LEAGUE_ROW, 'tcodeH', '30', 'homeTeamId', 'sono'],
  [LEAGUE_ROW, 'tcodeH', '73', 'homeTeamId', 'sono'],
  [LEAGUE_ROW, 'tcodeH', '65', 'homeTeamId', 'kogas'],
  [LEAGUE_ROW, 'gameCode', 3, 'seasonStage', 'playoffs'],
  [LEAGUE_ROW, 'gameStart', '16:30', 'tipoff', '2026-12-31T16:30:00+09:00'],
  [LEAGUE_ROW, 'gameEnd', '0007', 'endedAt', '2027-01-01T00:07:00+09:00'],
  [LEAGUE_ROW, 'gameEnd', '7', 'endedAt', '2027-01-01T00:07:00+09:00'],
  [LEAGUE_ROW, 'gameEnd', '0000', 'endedAt', undefined],
  [LEAGUE_ROW, 'gameEnd', '0', 'endedAt', undefined],
  [LEAGUE_ROW, 'gameEnd', 'NA', 'endedAt', undefined],
  [LEAGUE_ROW, 'isStarted', 0, 'status', 'final'],
  [LEAGUE_ROW, 'scoreH', '100.0', 'homeScore', 100],
  [LEAGUE_ROW, 'scoreH', '1.04E+02', 'homeScore', 104],
  [LIVE_LEAGUE_ROW, 'playingQuarter', 'Q3', 'quarter', 3],
  [LIVE_LEAGUE_ROW, 'playingQuarter', 'EQ1', 'quarter', 5],
  [LIVE_LEAGUE_ROW, 'playingQuarter', 'X', 'quarter', null],
  [FIXTURE_ROW, 'homeTeamId', ' KCC ', 'homeTeamId', 'kcc'],
  [FIXTURE_ROW, 'status', 'Final', 'status', 'final'],
  [FIXTURE_ROW, 'season', '2026/2027', 'season', '2026-27'],
  [FIXTURE_ROW, 'gameClock', '4:12:00', 'gameClock', '04:12'],
];

const INVALID_CASES = [
  [LEAGUE_ROW, 'gmkey', undefined],
  [LEAGUE_ROW, 'seasonGrade', undefined],
  [LEAGUE_ROW, 'gameCode', ''],
  [LEAGUE_ROW, 'tcodeH', '99'],
  [LEAGUE_ROW, 'tcodeA', '70'],
  [LEAGUE_ROW, 'gameDate', '20270230'],
  [LEAGUE_ROW, 'gameStart', '2500'],
  [LEAGUE_ROW, 'gameStart', '2027-01-01 19:00'],
  [LEAGUE_ROW, 'scoreH', null],
  [LEAGUE_ROW, 'scoreA', 100],
  [LEAGUE_ROW, 'isEnded', 2],
  [FIXTURE_ROW, 'id', undefined],
  [FIXTURE_ROW, 'arena', 'a\0b'],
  [FIXTURE_ROW, 'date', '12월 31일'],
  [FIXTURE_ROW, 'homeScore', '1E+02'],
  [FIXTURE_ROW, 'tipoff', '2026-12-31'],
  [FIXTURE_ROW, 'tipoff', '2026-12-31T19:00:00Z'],
  [FIXTURE_ROW, 'endedAt', '2026-12-31T18:00:00+09:00'],
  [FIXTURE_ROW, 'awayTeamId', 'lakers'],
  [FIXTURE_ROW, 'homeScore', -1],
  [FIXTURE_ROW, 'homeScore', 80.5],
  [FIXTURE_ROW, 'status', 'finished'],
  [FIXTURE_ROW, 'season', '2025-26'],
];

const parseFileRows = (...rows) =>
  parseRows(convertJsonToRows(rows, 'games.json'), { coerceTypes: true });

const parseDates = (...dates) =>
  parseFileRows(...dates.map((gameDate) => buildLeagueRow({ gameDate }))).map(({ date }) => date);

for (const spelling of DATE_SPELLINGS) {
  test(`the date ${spelling} is 2026-12-31`, () => {
    assert.deepEqual(parseDates(spelling), ['2026-12-31']);
  });
}

for (const tipoff of TIPOFF_SPELLINGS) {
  test(`the tip-off ${tipoff} is 19:00 KST`, () => {
    assert.equal(parseFileRows({ ...FIXTURE_ROW, tipoff })[0].tipoff, '2026-12-31T19:00:00+09:00');
  });
}

test('a month-first date decides the order of the other dates', () => {
  assert.deepEqual(parseDates('10/11/2026', '12/31/2026'), ['2026-10-11', '2026-12-31']);
});

test('a day-first date decides the order of the other dates', () => {
  assert.deepEqual(parseDates('10/11/2026', '31/12/2026'), ['2026-11-10', '2026-12-31']);
});

test('an ambiguous date is refused with both meanings', () => {
  assert.throws(() => parseDates('10/11/2026'), /can mean 2026-10-11 or 2026-11-10/);
});

for (const [row, field, value, reportField, expectedValue] of VALID_CASES) {
  test(`${field} ${JSON.stringify(value)} gives ${reportField} ${expectedValue}`, () => {
    assert.equal(parseFileRows({ ...row, [field]: value })[0][reportField], expectedValue);
  });
}

for (const [row, field, value] of INVALID_CASES) {
  const quotedValue = JSON.stringify(value) ?? 'no value';
  test(`${field} with ${quotedValue} is refused by row, field and value`, () => {
    assert.throws(
      () => parseFileRows(row, { ...row, [field]: value }),
      ({ message }) =>
        message.startsWith(`games.json, row 2: ${field} must be`) &&
        message.endsWith(`received ${quotedValue}`),
    );
  });
}

test('a reserve-league row is skipped without validation', () => {
  assert.deepEqual(parseFileRows(buildLeagueRow({ seasonGrade: 2, tcodeH: '75' })), []);
});

test('an All-Star row is skipped without validation', () => {
  assert.deepEqual(parseFileRows(buildLeagueRow({ gameCode: '10', tcodeH: 'A1' })), []);
});

test('2011-12 is the first accepted season', () => {
  assert.equal(parseFileRows(buildFixture({ date: '2011-10-13' }))[0].season, '2011-12');
  assert.throws(() => parseFileRows(buildFixture({ date: '2011-03-01' })), /2011-12 or later/);
});
