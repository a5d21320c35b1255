import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { importFixtureRows } from '../../../../../server/src/features/fixtureImport/importFixtures.js';
import { PROPERTY_SEED } from '../../../../common/support/assertProperty.js';
import { buildFixture } from '../../../../fakeServer/buildFixture.js';
import { buildLeagueRow, LIVE_FIELDS, SCHEDULED_FIELDS } from '../../../support/buildLeagueRow.js';
import {
  createTestDatabase,
  deleteFixtures,
  selectFixtures,
  selectStatusById,
} from '../../../support/testDatabase.js';

const { database } = await createTestDatabase();
beforeEach(() => deleteFixtures(database));

/** Imports each row separately and returns the first stored fixture. */
const importInSequence = async (...rows) => {
  for (const row of rows) {
    await importFixtureRows(database, [row]);
  }
  return (await selectFixtures(database))[0];
};

test('a league row becomes a complete Fixture', async () => {
  assert.deepEqual(
    await importInSequence(buildLeagueRow()),
    buildFixture({ id: '20261231-jkj-samsung', endedAt: '2026-12-31T20:55:00+09:00' }),
  );
});

test('a matching row updates the tip-off, score and status', async () => {
  const { tipoff, homeScore, status } = await importInSequence(
    buildLeagueRow(SCHEDULED_FIELDS),
    buildLeagueRow({ gameStart: '1630' }),
  );
  assert.deepEqual([tipoff, homeScore, status], ['2026-12-31T16:30:00+09:00', 100, 'final']);
});

test('a stored id never changes', async () => {
  await importInSequence(
    buildFixture({ id: '2026-001' }),
    buildLeagueRow(),
    buildFixture({ id: '2026-002' }),
  );
  assert.deepEqual(await selectStatusById(database), { '2026-001': 'final' });
});

test('a new row is invalid if its id belongs to a stored game', async () => {
  await assert.rejects(
    importInSequence(buildFixture({ id: 'a' }), buildFixture({ id: 'a', date: '2027-01-02' })),
    {
      message:
        'input, row 1: id must be unique, but it belongs to the game 2026-12-31 jkj-samsung, received "a"',
    },
  );
});

test('two new games with one id write nothing', async () => {
  const rows = [buildFixture({ id: 'a' }), buildFixture({ id: 'a', date: '2027-01-02' })];
  await assert.rejects(importFixtureRows(database, rows), /row 2: id must be unique/);
  assert.deepEqual(await selectFixtures(database), []);
});

test('a new fixture without seasonStage is regular', async () => {
  const fixture = await importInSequence(buildFixture({ seasonStage: undefined }));
  assert.equal(fixture.seasonStage, 'regular');
});

test('an omitted seasonStage keeps its stored value', async () => {
  const fixture = await importInSequence(
    buildLeagueRow({ gameCode: '04' }),
    buildFixture({ seasonStage: undefined }),
  );
  assert.equal(fixture.seasonStage, 'finals');
});

test('an omitted endedAt keeps its stored value', async () => {
  const fixture = await importInSequence(buildLeagueRow(), buildFixture({ endedAt: undefined }));
  assert.equal(fixture.endedAt, '2026-12-31T20:55:00+09:00');
});

test('a null endedAt clears its stored value', async () => {
  const fixture = await importInSequence(buildLeagueRow(), buildFixture({ endedAt: null }));
  assert.equal(fixture.endedAt, null);
});

test('0-0 before tip-off is stored as null scores', async () => {
  const fixture = await importInSequence(
    buildLeagueRow({ ...SCHEDULED_FIELDS, scoreH: 0, scoreA: 0 }),
  );
  assert.deepEqual([fixture.homeScore, fixture.awayScore], [null, null]);
});

test('a live row without a score keeps the stored one', async () => {
  const fixture = await importInSequence(
    buildLeagueRow(LIVE_FIELDS),
    buildLeagueRow({ ...LIVE_FIELDS, scoreH: null }),
  );
  assert.equal(fixture.homeScore, 44);
});

test('a final clears the fields of the live game', async () => {
  const { quarter, gameClock, reportedAt } = await importInSequence(
    buildFixture({ status: 'live', quarter: 4, gameClock: '00:12' }),
    buildLeagueRow({ playingQuarter: 'Q4' }),
  );
  assert.deepEqual([quarter, gameClock, reportedAt], [null, null, null]);
});

test('a repeated live row advances reportedAt without counting as an update', async () => {
  const rows = [buildLeagueRow(LIVE_FIELDS)];
  await importFixtureRows(database, rows, { now: Date.parse('2026-12-31T11:00:00Z') });
  const summary = await importFixtureRows(database, rows, {
    now: Date.parse('2026-12-31T11:15:00Z'),
  });
  assert.equal((await selectFixtures(database))[0].reportedAt, '2026-12-31T20:15:00+09:00');
  assert.equal(summary.updatedCount, 0);
});

for (const [storedStatus, status] of [
  ['final', 'live'],
  ['final', 'scheduled'],
  ['live', 'scheduled'],
]) {
  test(`a ${status} row for a ${storedStatus} game is skipped`, async () => {
    await importInSequence(buildFixture({ status: storedStatus }));
    const summary = await importFixtureRows(database, [buildFixture({ status })]);
    assert.equal(summary.skippedCount, 1);
    assert.equal((await selectFixtures(database))[0].status, storedStatus);
  });
}

test('of several rows for one game, the last of the most advanced applies', async () => {
  await importFixtureRows(database, [
    buildLeagueRow(),
    buildLeagueRow({ scoreA: 66 }),
    buildLeagueRow(LIVE_FIELDS),
  ]);
  assert.equal((await selectFixtures(database))[0].awayScore, 66);
});

test('the summary lists an unknown arena once', async () => {
  const rows = ['20270102', '20270103'].map((gameDate) =>
    buildLeagueRow({ gmkey: gameDate, gameDate, stadiumnameF: '한라체육관' }),
  );
  assert.deepEqual((await importFixtureRows(database, rows)).unknownArenas, ['한라체육관']);
});

test('of five simultaneous imports of one game, one creates it', async () => {
  const summaries = await Promise.all(
    Array.from({ length: 5 }, () => importFixtureRows(database, [buildLeagueRow()])),
  );
  assert.deepEqual(summaries.map(({ createdCount }) => createdCount).sort(), [0, 0, 0, 0, 1]);
});

test('repeating any import creates and updates nothing', async () => {
  const anyRow = fc
    .record({
      gmkey: fc.constantFrom('N1', 'N2', 'N3'),
      gameDate: fc.constantFrom('20270101', '20270102', '20270103', '20270104'),
      statusFields: fc.constantFrom(SCHEDULED_FIELDS, LIVE_FIELDS, {}),
    })
    .map(({ statusFields, ...fields }) => buildLeagueRow({ ...statusFields, ...fields }));
  const anyInput = fc.array(anyRow, { maxLength: 4 });
  const property = fc.asyncProperty(anyInput, anyInput, async (storedRows, rows) => {
    await deleteFixtures(database);
    await importFixtureRows(database, storedRows);
    await importFixtureRows(database, rows);
    const summary = await importFixtureRows(database, rows);
    assert.deepEqual([summary.createdCount, summary.updatedCount], [0, 0]);
  });
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 200 });
});
