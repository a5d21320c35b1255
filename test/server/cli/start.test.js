import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { executeCommand } from '../support/spawnCommand.js';
import { spawnTestServer } from '../support/spawnTestServer.js';
import { createTestDatabase, hasBlockedQuery } from '../support/testDatabase.js';
import { prepareServerEnvironment, putFixtures, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const { database, databaseUrl } = await createTestDatabase();

test('start exits with the name of a missing variable', async () => {
  const { exitCode, stderr } = await executeCommand('start', {});
  assert.equal(exitCode, 1);
  assert.match(stderr, /^DATABASE_URL is missing/);
});

test('start names PORT when it is in use', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const { environment } = await prepareServerEnvironment(context, databaseUrl);
  const { stderr } = await executeCommand('start', { ...environment, PORT: new URL(url).port });
  assert.equal(stderr, 'cannot listen on HOST and PORT (EADDRINUSE)\n');
});

test('SIGTERM lets a request in progress finish before a clean exit', async (context) => {
  const { url, child, output, result } = await spawnTestServer(context, databaseUrl);

  let pendingResponse;
  await database.runTransaction(async (transaction) => {
    await transaction.query('LOCK TABLE fixtures');
    pendingResponse = putFixtures(url, [buildFixture()]);
    await waitUntil(() => hasBlockedQuery(database));
    child.kill('SIGTERM');
    await waitUntil(() => output.stdout.includes('draining requests'));
  });

  assert.equal((await pendingResponse).status, 200);
  assert.equal((await result).exitCode, 0);
});
