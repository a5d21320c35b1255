import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildGameStates } from '../../support/buildGameStates.js';
import { writeRecordFiles } from '../../support/recordFiles.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { connectSocket, watchFixture } from '../../support/socketClient.js';
import { executeCommand } from '../../support/spawnCommand.js';
import { spawnTestServer } from '../../support/spawnTestServer.js';
import { countRows } from '../../support/testDatabase.js';
import { fetchJson, putFixtures } from '../../support/testServer.js';
import { createUser } from '../../support/testUsers.js';

const GAME = buildGameStates();
const OTHER_GAME = buildGameStates({ homeTeamId: 'lg', awayTeamId: 'sk' });

const { server, database, databaseUrl } = await registerTestServer({
  fixtures: [GAME.scheduled, OTHER_GAME.scheduled],
});
let user;

beforeEach(async () => {
  user = await createUser(database);
});

const connectWatcher = async (context) => {
  const client = await connectSocket(context, server, user);
  await watchFixture(server, user, GAME.id);
  return client;
};

test('a watcher receives the live score and the final', async (context) => {
  const client = await connectWatcher(context);
  await putFixtures(server.url, [GAME.live]);
  await putFixtures(server.url, [GAME.final]);
  assert.deepEqual(await client.collectEvents(), [
    'scoreUpdated live 44-61',
    'scoreUpdated final 87-97',
  ]);
});

test('the payload equals the fixture of GET /fixtures', async (context) => {
  const client = await connectWatcher(context);
  await putFixtures(server.url, [{ ...GAME.live, gameClock: '04:12' }]);
  await client.collectEvents();
  const [fixture] = await fetchJson(`${server.url}/fixtures?date=${GAME.live.date}`);
  assert.deepEqual(client.fixtures, [fixture]);
});

test('an unchanged report is sent again, so half-time is not stale', async (context) => {
  const client = await connectWatcher(context);
  await putFixtures(server.url, [GAME.live]);
  await putFixtures(server.url, [GAME.live]);
  assert.equal((await client.collectEvents()).length, 2);
});

test('watching a live game sends its score', async (context) => {
  await putFixtures(server.url, [GAME.live]);
  const client = await connectWatcher(context);
  assert.deepEqual(await client.collectEvents(), ['scoreUpdated live 44-61']);
});

test('watching a game that has ended sends its final score', async (context) => {
  await putFixtures(server.url, [GAME.final]);
  const client = await connectWatcher(context);
  assert.deepEqual(await client.collectEvents(), ['scoreUpdated final 87-97']);
});

test('a socket that connects in mid-game resumes the watch', async (context) => {
  await watchFixture(server, user, GAME.id);
  await putFixtures(server.url, [GAME.live]);
  const client = await connectSocket(context, server, user);
  await putFixtures(server.url, [{ ...GAME.live, homeScore: 47 }]);
  assert.deepEqual(await client.collectEvents(), [
    'scoreUpdated live 44-61',
    'scoreUpdated live 47-61',
  ]);
});

test('a watcher learns that the game was postponed', async (context) => {
  const client = await connectWatcher(context);
  await putFixtures(server.url, [GAME.postponed]);
  assert.deepEqual(await client.collectEvents(), ['scoreUpdated postponed null-null']);
});

test('a second watch replaces the first', async (context) => {
  const client = await connectWatcher(context);
  await watchFixture(server, user, OTHER_GAME.id);
  await putFixtures(server.url, [GAME.live, { ...OTHER_GAME.live, homeScore: 50 }]);
  assert.deepEqual(await client.collectEvents(), ['scoreUpdated live 50-61']);
});

test('DELETE /live-watch ends the updates', async (context) => {
  const client = await connectWatcher(context);
  await sendRequest(server, 'DELETE /live-watch', { user });
  await putFixtures(server.url, [GAME.live]);
  assert.deepEqual(await client.collectEvents(), []);
});

test('the final deletes the watches of the game', async () => {
  await watchFixture(server, user, GAME.id);
  await watchFixture(server, await createUser(database), OTHER_GAME.id);
  await putFixtures(server.url, [GAME.final]);
  assert.equal(await countRows(database, 'live_watches'), 1);
});

test('users who start to watch during the final all receive it', async (context) => {
  const users = await Promise.all(Array.from({ length: 20 }, () => createUser(database)));
  const clients = await Promise.all(
    users.map((watcher) => connectSocket(context, server, watcher)),
  );
  await Promise.all([
    putFixtures(server.url, [GAME.final]),
    ...users.map((watcher) => watchFixture(server, watcher, GAME.id)),
  ]);
  const eventLists = await Promise.all(clients.map((client) => client.collectEvents()));
  assert.deepEqual(eventLists, Array(20).fill(['scoreUpdated final 87-97']));
});

test('a watch that is sent during the handshake takes effect', async (context) => {
  const users = await Promise.all(Array.from({ length: 30 }, () => createUser(database)));
  const [clients] = await Promise.all([
    Promise.all(users.map((watcher) => connectSocket(context, server, watcher))),
    Promise.all(users.map((watcher) => watchFixture(server, watcher, GAME.id))),
  ]);
  await putFixtures(server.url, [GAME.live]);
  const eventLists = await Promise.all(clients.map((client) => client.collectEvents()));
  assert.deepEqual(eventLists, Array(30).fill(['scoreUpdated live 44-61']));
});

test('watching an unknown fixture is NOT_FOUND', async () => {
  assert.equal((await watchFixture(server, user, 'unknown')).outcome, '404 NOT_FOUND');
});

test('a socket on another process follows the watch and the import', async (context) => {
  const client = await connectSocket(context, await spawnTestServer(context, databaseUrl), user);
  await watchFixture(server, user, GAME.id);
  await putFixtures(server.url, [GAME.live]);
  assert.deepEqual(await client.collectEvents(), ['scoreUpdated live 44-61']);
});

test('a score from the import command reaches the watcher', async (context) => {
  const client = await connectWatcher(context);
  const directory = await writeRecordFiles(context, { 'day.json': JSON.stringify([GAME.live]) });
  await executeCommand('import', { DATABASE_URL: databaseUrl }, [directory]);
  assert.deepEqual(await client.collectEvents(), ['scoreUpdated live 44-61']);
});
