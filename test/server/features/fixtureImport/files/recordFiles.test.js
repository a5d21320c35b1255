import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { importFixtureFiles } from '../../../../../server/src/features/fixtureImport/importFixtures.js';
import { buildFixture } from '../../../../fakeServer/buildFixture.js';
import { buildLeagueRow, SCHEDULED_FIELDS } from '../../../support/buildLeagueRow.js';
import { formatCsvLines, writeRecordFiles } from '../../../support/recordFiles.js';
import {
  createTestDatabase,
  deleteFixtures,
  selectFixtures,
} from '../../../support/testDatabase.js';

const FIXTURES = [
  buildFixture({ endedAt: '2026-12-31T20:55:00+09:00' }),
  buildFixture({ date: '2027-02-14', status: 'scheduled' }),
];
const LEAGUE_ROWS = [
  buildLeagueRow(),
  buildLeagueRow({ ...SCHEDULED_FIELDS, gmkey: 'N2', gameDate: '20270214' }),
];

const formatCsv = (rows, delimiter) => formatCsvLines(rows, delimiter).join('\n');

const CSV_FORMATTERS = {
  'a BOM and CRLF': (rows) => `\uFEFF${formatCsvLines(rows).join('\r\n')}\r\n`,
  'semicolons and a sep line': (rows) => `sep=;\n${formatCsv(rows, ';')}`,
  tabs: (rows) => formatCsv(rows, '\t'),
  'spaces around cells': (rows) => formatCsv(rows, ' , '),
  'quoted cells': (rows) => `"${formatCsvLines(rows, '","').join('"\n"')}"`,
  'a title above the header': (rows) => `[KBL] "2026-27" 일정; draft\n\n${formatCsv(rows)}`,
  'empty rows': (rows) => formatCsvLines(rows).join('\n,,,\n\n'),
  'empty outer columns': (rows) => `,${formatCsvLines(rows).join(',,\n,')},,`,
  'a repeated header': (rows) => rows.map((row) => formatCsv([row])).join('\n'),
  'upper case': (rows) => formatCsv(rows).replace(/,.*/g, (text) => text.toUpperCase()),
  'decomposed Hangul': (rows) => formatCsv(rows).normalize('NFD'),
};

const [HEADER, FINAL_LINE] = formatCsvLines(LEAGUE_ROWS);
const CP949_BYTES = Buffer.from([0xbe, 0xc8, 0xbe, 0xe7]);

const INVALID_FILES = [
  ['CP949 text', 'games.csv', CP949_BYTES, /games\.csv: .* save it as "CSV UTF-8"/],
  ['an empty CSV', 'games.csv', '', /games\.csv: no CSV header row/],
  ['a CSV without a header', 'games.csv', FINAL_LINE, /games\.csv: no CSV header row/],
  ['a duplicate column', 'games.csv', `${HEADER},SCOREH`, /row 1: .* more than one SCOREH column/],
  ['an extra cell', 'games.csv', `${HEADER}\n${FINAL_LINE},x`, /row 2: the row has 16 cells/],
  [
    'an unclosed quote',
    'games.csv',
    `${HEADER}\n\nN1,"1`,
    /row 3: cell 2 has a misplaced or unclosed quote/,
  ],
  [
    'a bad cell below a title and an empty row',
    'games.csv',
    `Title\n${HEADER}\n\n${FINAL_LINE.replace('100', '1OO')}`,
    /games\.csv, row 4: scoreH .* received "1OO"/,
  ],
  ['truncated JSON', 'games.json', '[{', /games\.json: the file is not valid JSON/],
  ['a JSON object', 'games.json', '{"games":[]}', /games\.json: .* must be an array of rows/],
  ['a directory without records', 'notes.txt', '', /has no \.json, \.csv or \.tsv file/],
];

const { database } = await createTestDatabase();
beforeEach(() => deleteFixtures(database));

const importFiles = async (context, contentByFileName) =>
  importFixtureFiles(database, [await writeRecordFiles(context, contentByFileName)]);

for (const [shape, rows] of Object.entries({ league: LEAGUE_ROWS, Fixture: FIXTURES })) {
  for (const [title, formatRows] of Object.entries(CSV_FORMATTERS)) {
    test(`a ${shape} CSV with ${title} gives the same fixtures`, async (context) => {
      await importFiles(context, { 'games.csv': formatRows(rows) });
      assert.deepEqual(await selectFixtures(database), FIXTURES);
    });
  }

  test(`${shape} JSON with a BOM gives the same fixtures`, async (context) => {
    await importFiles(context, { 'GAMES.JSON': `\uFEFF${JSON.stringify(rows)}` });
    assert.deepEqual(await selectFixtures(database), FIXTURES);
  });
}

for (const [title, fileName, content, expectedMessage] of INVALID_FILES) {
  test(`${title} is refused with its cause`, async (context) => {
    await assert.rejects(importFiles(context, { [fileName]: content }), expectedMessage);
  });
}

test('an absent path is refused by name', async () => {
  await assert.rejects(importFixtureFiles(database, ['absent.json']), {
    message: 'absent.json: no such file or directory',
  });
});

test('an invalid row in the last file writes nothing from the first', async (context) => {
  await assert.rejects(
    importFiles(context, { 'a.json': JSON.stringify(FIXTURES), 'b.json': '[{}]' }),
    /b\.json, row 1/,
  );
  assert.deepEqual(await selectFixtures(database), []);
});

test('hidden files and lock files in a directory are ignored', async (context) => {
  const summary = await importFiles(context, {
    'games.csv': formatCsv(FIXTURES),
    '._games.csv': CP949_BYTES,
    '~$games.csv': CP949_BYTES,
  });
  assert.equal(summary.createdCount, 2);
});
