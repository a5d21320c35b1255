import assert from 'node:assert/strict';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { getGameResult, isTeamPlaying } from '@buzzerlog/common/gameResult';
import { selectSeasons } from '../../../../server/src/features/fixture/fixtureQueries.js';
import { importFixtureFiles } from '../../../../server/src/features/fixtureImport/importFixtures.js';
import { KBL_RECORDS_DIR, KBL_TEST_OPTIONS } from '../../support/kblRecords.js';
import { createTestDatabase, deleteFixtures, selectFixtures } from '../../support/testDatabase.js';

const STATUS_COUNTS_BY_SEASON = {
  '2023-24': { final: 291 },
  '2024-25': { final: 292 },
  '2025-26': { final: 288 },
  '2026-27': { final: 131, scheduled: 139 },
};
const STANDINGS_BY_SEASON = {
  '2023-24':
    'db 41-13, lg 36-18, kt 33-21, sk 31-23, kcc 30-24, mobis 26-28, kogas 21-33, sono 20-34, jkj 18-36, samsung 14-40',
  '2024-25':
    'sk 41-13, lg 34-20, mobis 33-21, kt 33-21, kogas 28-26, jkj 25-29, db 23-31, sono 19-35, kcc 18-36, samsung 16-38',
  '2025-26':
    'lg 36-18, jkj 35-19, db 33-21, sk 32-22, sono 28-26, kcc 28-26, kt 27-27, mobis 18-36, kogas 17-37, samsung 16-38',
};
const OLDER_LIST_PATH = 'snapshots/season-2026-27-as-of-2026-10-03.json';

const { database } = await createTestDatabase();
beforeEach(() => deleteFixtures(database));

const importRecords = (path) => importFixtureFiles(database, [join(KBL_RECORDS_DIR, path)]);

const formatStanding = (fixtures, teamId) => {
  const results = fixtures
    .filter((fixture) => fixture.seasonStage === 'regular' && isTeamPlaying(fixture, teamId))
    .map((fixture) => getGameResult(fixture, teamId));
  const winCount = results.filter((result) => result === 'win').length;
  return `${teamId} ${winCount}-${results.length - winCount}`;
};

for (const [season, expectedCounts] of Object.entries(STATUS_COUNTS_BY_SEASON)) {
  test(`${season} has the league's game count`, KBL_TEST_OPTIONS, async () => {
    await importRecords(`seasons/${season}.json`);
    const counts = {};
    for (const { status } of await selectFixtures(database, season)) {
      counts[status] = (counts[status] ?? 0) + 1;
    }
    assert.deepEqual(counts, expectedCounts);
  });
}

for (const [season, expectedStandings] of Object.entries(STANDINGS_BY_SEASON)) {
  test(`${season} has the published standings`, KBL_TEST_OPTIONS, async () => {
    await importRecords(`seasons/${season}.json`);
    const fixtures = await selectFixtures(database, season);
    const standings = expectedStandings
      .match(/[a-z]+/g)
      .map((teamId) => formatStanding(fixtures, teamId));
    assert.equal(standings.join(', '), expectedStandings);
  });
}

test('every arena in the records is known', KBL_TEST_OPTIONS, async () => {
  assert.deepEqual((await importRecords('seasons')).unknownArenas, []);
});

test('a second import changes nothing', KBL_TEST_OPTIONS, async () => {
  await importRecords('seasons');
  const seasons = await selectSeasons(database);
  assert.equal((await importRecords('seasons')).unchangedCount, 1141);
  assert.deepEqual(await selectSeasons(database), seasons);
});

test('the playoff CSV gives the same 22 fixtures as the JSON', KBL_TEST_OPTIONS, async () => {
  await importRecords('seasons/2024-25.json');
  assert.equal((await importRecords('snapshots/playoffs-2024-25.csv')).unchangedCount, 22);
});

test('a newer list replaces every value of an older one', KBL_TEST_OPTIONS, async () => {
  await importRecords('seasons/2026-27.json');
  const expectedFixtures = await selectFixtures(database);
  await deleteFixtures(database);
  await importRecords(OLDER_LIST_PATH);
  await importRecords('seasons/2026-27.json');
  assert.deepEqual(await selectFixtures(database), expectedFixtures);
});

test('an older list after a newer one changes nothing', KBL_TEST_OPTIONS, async () => {
  await importRecords('seasons/2026-27.json');
  const { createdCount, updatedCount } = await importRecords(OLDER_LIST_PATH);
  assert.deepEqual([createdCount, updatedCount], [0, 0]);
});
