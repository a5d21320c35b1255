import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateSampleFixtures } from '../../../../dev/sampleSeasons/generateSampleFixtures.js';
import { TEAMS } from '../../../../server/src/features/team/teams.js';
import { buildGameStates } from '../../support/buildGameStates.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { connectSocket, registerDevice } from '../../support/socketClient.js';
import { putFixtures } from '../../support/testServer.js';
import { createUser, signInUser } from '../../support/testUsers.js';

const GAME = buildGameStates();
const RESULT_EVENT = 'fixtureEnded final 87-97';

const { server, database } = await registerTestServer();

/** Returns the events that a registered device receives while each of `inputs` is imported. */
const collectImportEvents = async (context, inputs) => {
  const user = await createUser(database);
  await registerDevice(server, user);
  const client = await connectSocket(context, server, user);
  for (const rows of inputs) {
    assert.equal((await putFixtures(server.url, rows)).status, 200);
  }
  return client.collectEvents();
};

test('a registered device receives the result and no live score', async (context) => {
  assert.deepEqual(await collectImportEvents(context, [[GAME.live], [GAME.final]]), [RESULT_EVENT]);
});

test('a repeated or corrected final is not announced again', async (context) => {
  const inputs = [[GAME.final], [GAME.final], [{ ...GAME.final, homeScore: 88 }]];
  assert.deepEqual(await collectImportEvents(context, inputs), [RESULT_EVENT]);
});

test('a game that becomes final twice is announced once', async (context) => {
  const inputs = [[GAME.final], [GAME.postponed], [GAME.final]];
  assert.deepEqual(await collectImportEvents(context, inputs), [RESULT_EVENT]);
});

for (const [hoursSinceTipoff, expectedEvents] of [
  [11.9, [RESULT_EVENT]],
  [12.1, []],
]) {
  test(`a final ${hoursSinceTipoff} hours after tip-off sends ${expectedEvents.length} events`, async (context) => {
    const { final } = buildGameStates({ hoursSinceTipoff });
    assert.deepEqual(await collectImportEvents(context, [[final]]), expectedEvents);
  });
}

test('an import of old seasons notifies nobody', async (context) => {
  const earlierRows = generateSampleFixtures(TEAMS, Date.parse('2024-11-01T00:00:00+09:00'));
  const laterRows = generateSampleFixtures(TEAMS, Date.parse('2025-03-01T00:00:00+09:00'));
  assert.deepEqual(await collectImportEvents(context, [earlierRows, laterRows]), []);
});

test('a connected socket follows POST and DELETE /devices', async (context) => {
  const user = await createUser(database);
  const client = await connectSocket(context, server, user);
  await registerDevice(server, user, { platform: 'ios', liveActivityToken: 'activity-token' });
  await putFixtures(server.url, [GAME.final]);
  await sendRequest(server, 'DELETE /devices', { user });
  await putFixtures(server.url, [buildGameStates({ homeTeamId: 'lg' }).final]);
  assert.deepEqual(await client.collectEvents(), [RESULT_EVENT]);
});

test('a sign-in on another phone does not inherit the registration', async (context) => {
  await registerDevice(server, await signInUser(server, 'mina@example.com'));
  const client = await connectSocket(context, server, await signInUser(server, 'mina@example.com'));
  await putFixtures(server.url, [GAME.final]);
  assert.deepEqual(await client.collectEvents(), []);
});

for (const overrides of [{ platform: 'windows' }, { pushToken: '' }, { liveActivityToken: 1 }]) {
  test(`POST /devices refuses ${JSON.stringify(overrides)}`, async () => {
    const { outcome } = await registerDevice(server, await createUser(database), overrides);
    assert.equal(outcome, '400 VALIDATION_FAILED');
  });
}
