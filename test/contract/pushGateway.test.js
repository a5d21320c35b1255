import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGameStates } from '../server/support/buildGameStates.js';
import {
  generateDaySnapshots,
  readDaySnapshots,
  SNAPSHOT_FIXTURE_ID,
} from '../server/support/daySnapshots.js';
import { KBL_TEST_OPTIONS } from '../server/support/kblRecords.js';
import { registerTestServer } from '../server/support/registerTestServer.js';
import { sendRequest } from '../server/support/sendRequest.js';
import { startTcpProxy } from '../server/support/startTcpProxy.js';
import { startFeedCluster } from '../server/support/startFeedCluster.js';
import { putFixtures, startTestServer } from '../server/support/testServer.js';
import { createUser } from '../server/support/testUsers.js';
import { waitUntil } from '../server/support/waitUntil.js';
import { openGateway } from './support/openGateway.js';

const GAME = buildGameStates();

const { server, database, databaseUrl } = await registerTestServer({ fixtures: [GAME.scheduled] });

const connectNewUser = async (context, backend = server) => {
  const user = await createUser(database);
  const client = openGateway(context, backend, user.token);
  await client.waitForEvents(1);
  return { ...client, user };
};

for (const [source, loadSnapshots, testOptions] of [
  ["the league's", readDaySnapshots, KBL_TEST_OPTIONS],
  ['generated', generateDaySnapshots, {}],
]) {
  test(
    `each score of ${source} snapshots arrives from a second process`,
    testOptions,
    async (context) => {
      const [firstSnapshot, ...laterSnapshots] = loadSnapshots();
      const cluster = await startFeedCluster(context, { database, databaseUrl });
      const { gateway, waitForEvents } = await connectNewUser(context, cluster.server);

      await cluster.serveFeed(firstSnapshot);
      await gateway.startLive(SNAPSHOT_FIXTURE_ID);
      for (const snapshot of laterSnapshots) {
        await cluster.serveFeed(snapshot);
      }

      assert.deepEqual(await waitForEvents(4), [
        'connect',
        'live 44-61',
        'live 52-72',
        'final 87-97',
      ]);
    },
  );
}

for (const [title, fixture, expectedEvent] of [
  ['in mid-game resumes with the current score', GAME.live, 'live 44-61'],
  ['after the final buzzer gets the result', GAME.final, 'final 87-97'],
]) {
  test(`a reconnect ${title}`, async (context) => {
    const backend = await startTestServer(context, databaseUrl);
    const { gateway, waitForEvents } = await connectNewUser(context, backend);
    await gateway.startLive(GAME.id);

    await backend.close();
    await putFixtures(server.url, [fixture]);
    await startTestServer(context, databaseUrl, { PORT: new URL(backend.url).port });

    assert.deepEqual(await waitForEvents(3), ['connect', 'connect', expectedEvent]);
  });
}

test('a registered device gets a result without a watch', async (context) => {
  const { gateway, waitForEvents } = await connectNewUser(context);

  await gateway.register('push-token');
  await putFixtures(server.url, [GAME.final]);

  assert.deepEqual(await waitForEvents(2), ['connect', 'final 87-97']);
});

test('stopLive and unregister delete their rows, also right after the opposite call', async (context) => {
  const { gateway } = await connectNewUser(context);

  await Promise.all([
    gateway.startLive(GAME.id),
    gateway.stopLive(),
    gateway.register('push-token'),
    gateway.unregister(),
  ]);

  const { rowCount } = await database.query(
    'SELECT FROM live_watches UNION ALL SELECT FROM device_registrations',
  );
  assert.equal(rowCount, 0);
});

test('an unknown token is reported as refused', async (context) => {
  assert.deepEqual(await openGateway(context, server, 'unknown').waitForEvents(1), ['refused']);
});

test('a token that is revoked while connected is reported as refused', async (context) => {
  const { user, waitForEvents } = await connectNewUser(context);

  await sendRequest(server, 'POST /auth/logout', { user });

  assert.deepEqual(await waitForEvents(2), ['connect', 'refused']);
});

test('an UNAVAILABLE handshake is retried and not reported as refused', async (context) => {
  const proxy = await startTcpProxy(context, databaseUrl);
  const backend = await startTestServer(context, proxy.url);
  proxy.setMode('reset');
  const { waitForEvents } = openGateway(context, backend, (await createUser(database)).token);
  await waitUntil(() => backend.logLines.some((line) => line.includes('socket handshake failed')));

  proxy.setMode('forward');

  assert.deepEqual(await waitForEvents(1), ['connect']);
});
