import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { executeCommand } from '../support/spawnCommand.js';
import { createTestDatabase, selectFixtures } from '../support/testDatabase.js';

const { database, databaseUrl } = await createTestDatabase({ isMigrated: false });
beforeEach(() => database.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public'));

const runMigrate = () => executeCommand('migrate', { DATABASE_URL: databaseUrl });

test('a query before the migration says to run it', async () => {
  await assert.rejects(selectFixtures(database), /run "npm run migrate"/);
});

test('migrate creates the schema', async () => {
  await runMigrate();
  assert.deepEqual(await selectFixtures(database), []);
});

test('of two simultaneous runs, one applies the migrations and one finds none pending', async () => {
  const results = await Promise.all([runMigrate(), runMigrate()]);
  const outputs = results.map(({ stdout }) => stdout).sort();
  assert.match(outputs.join(''), /^Applied .+\nNo pending migrations\.\n$/);
});

test('an absent database gives one line that names DATABASE_URL', async () => {
  const absentUrl = new URL(databaseUrl);
  absentUrl.pathname += '_absent';
  assert.deepEqual(await executeCommand('migrate', { DATABASE_URL: absentUrl.href }), {
    exitCode: 1,
    stdout: '',
    stderr: 'the database at DATABASE_URL is unavailable (3D000)\n',
  });
});
