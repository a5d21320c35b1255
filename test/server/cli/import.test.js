import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { importFixtureRows } from '../../../server/src/features/fixtureImport/importFixtures.js';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { writeRecordFiles } from '../support/recordFiles.js';
import { executeCommand } from '../support/spawnCommand.js';
import { createTestDatabase, deleteFixtures, selectStatusById } from '../support/testDatabase.js';
import { fetchJson, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const { database, databaseUrl } = await createTestDatabase();
beforeEach(async () => {
  await deleteFixtures(database);
  await importFixtureRows(database, [buildFixture()]);
});

const runImport = async (context, rows, flags = []) => {
  const directory = await writeRecordFiles(context, { 'games.json': JSON.stringify(rows) });
  return executeCommand('import', { DATABASE_URL: databaseUrl, TZ: 'America/Los_Angeles' }, [
    ...flags,
    directory,
  ]);
};

test('import prints the summary as JSON', async (context) => {
  assert.deepEqual(
    await runImport(context, [buildFixture(), buildFixture({ date: '2027-01-02' })]),
    {
      exitCode: 0,
      stdout:
        '{"createdCount":1,"updatedCount":0,"unchangedCount":1,"skippedCount":0,"unknownArenas":[]}\n',
      stderr: '',
    },
  );
});

test('an invalid row exits with its file, row, field and value', async (context) => {
  const { exitCode, stderr } = await runImport(context, [buildFixture({ homeScore: '8O' })]);
  assert.equal(exitCode, 1);
  assert.match(
    stderr,
    /games\.json, row 1: homeScore must be an integer from 0 to 999, received "8O"\n$/,
  );
});

test('--force moves a game backwards', async (context) => {
  await runImport(context, [buildFixture({ status: 'scheduled' })], ['--force']);
  assert.deepEqual(await selectStatusById(database), { '20261231-jkj-samsung': 'scheduled' });
});

test('--postpone-missing refuses incomplete input', async (context) => {
  const { stderr } = await runImport(
    context,
    [buildFixture({ date: '2027-01-02' })],
    ['--postpone-missing'],
  );
  assert.match(stderr, /incomplete for season 2026-27/);
});

for (const commandArguments of [[], ['--dry-run', 'games.json']]) {
  test(`import with the arguments [${commandArguments}] prints its usage`, async () => {
    const { stderr } = await executeCommand('import', {}, commandArguments);
    assert.match(stderr, /Usage: npm run import/);
  });
}

test('a running server serves an import by another process', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const fetchAwayScore = async () =>
    (await fetchJson(`${url}/fixtures?date=2026-12-31`))[0].awayScore;
  const cachedScore = await fetchAwayScore();
  await runImport(context, [buildFixture({ awayScore: 66 })]);
  await waitUntil(async () => (await fetchAwayScore()) !== cachedScore);
  assert.equal(await fetchAwayScore(), 66);
});
