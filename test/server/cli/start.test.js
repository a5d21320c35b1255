import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { executeCommand, spawnCommand } from '../support/spawnCommand.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { ADMIN_TOKEN, putFixtures, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const PORT_PATTERN = /listening on port (\d+)/;

const { database, databaseUrl } = await createTestDatabase();

const hasBlockedQuery = async () => {
  const { rowCount } = await database.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount > 0;
};

test('start exits with the name of a missing variable', async () => {
  const { exitCode, stderr } = await executeCommand('start', {});
  assert.equal(exitCode, 1);
  assert.match(stderr, /^DATABASE_URL is missing/);
});

test('start names PORT when it is in use', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const { stderr } = await executeCommand('start', {
    DATABASE_URL: databaseUrl,
    PORT: new URL(url).port,
  });
  assert.equal(stderr, 'cannot listen on HOST and PORT (EADDRINUSE)\n');
});

test('SIGTERM lets a request in progress finish before a clean exit', async (context) => {
  const { child, output, result } = spawnCommand('start', {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ADMIN_TOKEN,
  });
  context.after(() => child.kill('SIGKILL'));
  await waitUntil(() => PORT_PATTERN.test(output.stdout));
  const url = `http://127.0.0.1:${PORT_PATTERN.exec(output.stdout)[1]}`;

  let pendingResponse;
  await database.runTransaction(async (transaction) => {
    await transaction.query('LOCK TABLE fixtures');
    pendingResponse = putFixtures(url, [buildFixture()]);
    await waitUntil(hasBlockedQuery);
    child.kill('SIGTERM');
    await waitUntil(() => output.stdout.includes('draining requests'));
  });

  assert.equal((await pendingResponse).status, 200);
  assert.equal((await result).exitCode, 0);
});
