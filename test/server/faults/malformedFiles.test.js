import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { importFixtureContent } from '../../../server/src/features/fixtureImport/importFixtures.js';
import { PROPERTY_SEED } from '../../common/support/assertProperty.js';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { corruptBytes } from '../support/arbitraries.js';
import { buildLeagueRow, LIVE_FIELDS } from '../support/buildLeagueRow.js';
import { formatCsvLines } from '../support/recordFiles.js';
import { countRows, createTestDatabase, deleteFixtures } from '../support/testDatabase.js';

const LEAGUE_ROWS = [
  buildLeagueRow(),
  buildLeagueRow({ ...LIVE_FIELDS, gmkey: 'S49G01N128', gameDate: '20270102' }),
];
const FIXTURE_ROWS = [buildFixture(), buildFixture({ date: '2027-01-02', status: 'live' })];
const TEXT_BY_FILE_NAME = {
  'league.json': JSON.stringify(LEAGUE_ROWS),
  'league.csv': formatCsvLines(LEAGUE_ROWS).join('\n'),
  'fixtures.json': JSON.stringify(FIXTURE_ROWS),
  'fixtures.csv': formatCsvLines(FIXTURE_ROWS).join('\n'),
};

const { database } = await createTestDatabase();

for (const [fileName, text] of Object.entries(TEXT_BY_FILE_NAME)) {
  test(`a corrupted ${fileName} is imported, or gives an ImportError and no write`, async () => {
    const property = fc.asyncProperty(corruptBytes(text), async (bytes) => {
      await deleteFixtures(database);
      try {
        await importFixtureContent(database, { fileName, bytes });
      } catch (error) {
        assert.equal(error.name, 'ImportError', error);
        assert.equal(await countRows(database, 'seasons'), 0);
      }
    });
    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 250 });
  });
}
