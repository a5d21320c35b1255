import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { executeCommand } from '../support/spawnCommand.js';
import { spawnTestServer } from '../support/spawnTestServer.js';
import { createTestDatabase, hasBlockedQuery } from '../support/testDatabase.js';
import { prepareServerEnvironment, putFixtures, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const UPGRADE_HEADERS = [
  'Host: buzzerlog.test',
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${Buffer.alloc(16).toString('base64')}`,
].join('\r\n');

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

for (const path of ['/socket.io/?EIO=4&transport=websocket', '/unknown']) {
  test(`SIGTERM does not wait for a silent WebSocket client of ${path}`, async (context) => {
    const { url, child, result } = await spawnTestServer(context, databaseUrl);
    const connection = connect({ host: '127.0.0.1', port: new URL(url).port, allowHalfOpen: true });
    context.after(() => connection.destroy());
    connection.write(`GET ${path} HTTP/1.1\r\n${UPGRADE_HEADERS}\r\n\r\n`);
    await once(connection, 'readable');

    child.kill('SIGTERM');

    assert.equal((await result).exitCode, 0);
  });
}
