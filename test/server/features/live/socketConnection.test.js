import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGameStates } from '../../support/buildGameStates.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { connectSocket, watchFixture } from '../../support/socketClient.js';
import { startTcpProxy } from '../../support/startTcpProxy.js';
import { putFixtures, startTestServer } from '../../support/testServer.js';
import { createUser, signInUser } from '../../support/testUsers.js';
import { waitUntil } from '../../support/waitUntil.js';

const EMAIL = 'mina@example.com';
const GAME = buildGameStates();

const { server, database, databaseUrl } = await registerTestServer({ fixtures: [GAME.scheduled] });

const waitForDisconnectReason = async (client) => {
  await waitUntil(() => client.disconnectReason);
  return client.disconnectReason;
};

/** Connects a watcher to a second backend, whose database connection can be interrupted. */
const connectThroughProxy = async (context) => {
  const proxy = await startTcpProxy(context, databaseUrl);
  const secondServer = await startTestServer(context, proxy.url);
  const user = await signInUser(server, EMAIL);
  await watchFixture(server, user, GAME.id);
  return { proxy, secondServer, user, client: await connectSocket(context, secondServer, user) };
};

for (const token of [undefined, 'unknown', { length: 43 }]) {
  test(`a handshake with the token ${JSON.stringify(token)} is UNAUTHORIZED`, async (context) => {
    await assert.rejects(connectSocket(context, server, { token }), { message: 'UNAUTHORIZED' });
  });
}

test('a handshake without a database is UNAVAILABLE', async (context) => {
  const { proxy, secondServer, user } = await connectThroughProxy(context);
  proxy.setMode('reset');
  await assert.rejects(connectSocket(context, secondServer, user), { message: 'UNAVAILABLE' });
});

for (const [cause, revokeToken] of [
  ['sign-out', (user) => sendRequest(server, 'POST /auth/logout', { user })],
  ['account deletion', (user) => sendRequest(server, 'DELETE /account', { user })],
  ['another sign-in', () => signInUser(server, EMAIL)],
]) {
  test(`${cause} disconnects a socket on another backend`, async (context) => {
    const { user, client } = await connectThroughProxy(context);
    await revokeToken(user);
    assert.equal(await waitForDisconnectReason(client), 'io server disconnect');
  });
}

for (const [status, expectedEvent] of [
  ['live', 'scoreUpdated live 44-61'],
  ['final', 'scoreUpdated final 87-97'],
]) {
  test(`a ${status} score imported during a database outage arrives after it`, async (context) => {
    const { proxy, client } = await connectThroughProxy(context);
    proxy.setMode('reset');
    await putFixtures(server.url, [GAME[status]]);
    proxy.setMode('forward');
    await waitUntil(() => client.events.length > 0);
    assert.deepEqual(client.events, [expectedEvent]);
  });
}

test('a token revoked during a database outage is disconnected after it', async (context) => {
  const { proxy, user, client } = await connectThroughProxy(context);
  proxy.setMode('reset');
  await sendRequest(server, 'POST /auth/logout', { user });
  proxy.setMode('forward');
  assert.equal(await waitForDisconnectReason(client), 'io server disconnect');
});

test('a listener connection that stalls without closing is replaced', async (context) => {
  const { proxy, client } = await connectThroughProxy(context);
  proxy.setMode('stall');
  proxy.forwardNewConnections();
  await putFixtures(server.url, [GAME.live]);
  await waitUntil(() => client.events.length > 0);
  assert.equal(client.events[0], 'scoreUpdated live 44-61');
});

test('a shutdown closes the transport, after which a client reconnects', async (context) => {
  const secondServer = await startTestServer(context, databaseUrl);
  const client = await connectSocket(context, secondServer, await createUser(database));
  await secondServer.close();
  assert.equal(await waitForDisconnectReason(client), 'transport close');
});
