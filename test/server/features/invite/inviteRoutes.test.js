import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@buzzerlog/common/kstDate';
import { buildFixture } from '../../../fakeServer/buildFixture.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { countOutcomes, sendRequest } from '../../support/sendRequest.js';
import { spawnTestServer } from '../../support/spawnTestServer.js';
import { advanceDatabaseTime, countRows } from '../../support/testDatabase.js';
import {
  createInviteToken,
  createRankedUser,
  createUser,
  getRankingNicknames,
  signInUser,
} from '../../support/testUsers.js';

const FIXTURE = buildFixture({ status: 'scheduled' });

const { server, database, databaseUrl } = await registerTestServer({ fixtures: [FIXTURE] });
let sender;
let recipient;
let inviteToken;

beforeEach(async () => {
  sender = await createRankedUser(database, { nickname: 'Mina', wins: 3, losses: 1 });
  recipient = await createRankedUser(database, { nickname: 'Joon', wins: 1, losses: 1 });
  inviteToken = await createInviteToken(server, sender, FIXTURE.id);
});

const postInvite = (user, body) => sendRequest(server, 'POST /invites', { user, body });

const getInvite = (user, token = inviteToken) =>
  sendRequest(server, `GET /invites/${token}`, { user });

const acceptInvite = (user, token = inviteToken, targetServer = server) =>
  sendRequest(targetServer, `POST /invites/${token}/accept`, { user });

test('a user who signs in and accepts is in both rankings with the sender', async () => {
  const user = await signInUser(server, 'hana@example.com');
  const profile = { nickname: 'Hana', wins: 0, losses: 1 };
  await sendRequest(server, 'PUT /profile', { user, body: profile });
  await acceptInvite(user);
  assert.deepEqual(await getRankingNicknames(server, sender), ['Mina', 'Hana']);
  assert.deepEqual(await getRankingNicknames(server, user), ['Mina', 'Hana']);
});

test('the link is PUBLIC_URL with a token of 32 hexadecimal characters', async () => {
  const { status, body } = await postInvite(sender);
  assert.equal(status, 201);
  assert.match(body.token, /^[0-9a-f]{32}$/);
  assert.equal(body.url, `https://buzzerlog.test/invite/${body.token}`);
});

test('expiresAt is in 7 days', async () => {
  const { body } = await postInvite(sender);
  assert.equal(Math.round((Date.parse(body.expiresAt) - Date.now()) / DAY_MS), 7);
});

test('a signed-out user reads the nickname and the game', async () => {
  assert.deepEqual((await getInvite()).body, { senderNickname: 'Mina', fixture: FIXTURE });
});

test('a revoked bearer token reads an invite as a signed-out user', async () => {
  assert.equal((await getInvite({ token: 'revoked' })).outcome, '200');
});

test('an invite without a game has a null fixture', async () => {
  const token = await createInviteToken(server, sender);
  assert.equal((await getInvite(recipient, token)).body.fixture, null);
});

test('creating an invite requires a profile', async () => {
  assert.equal((await postInvite(await createUser(database))).outcome, '409 PROFILE_REQUIRED');
});

for (const [fixtureId, expectedOutcome] of [
  ['unknown', '404 NOT_FOUND'],
  [20261231, '400 VALIDATION_FAILED'],
  ['a\0b', '400 VALIDATION_FAILED'],
]) {
  test(`fixtureId ${JSON.stringify(fixtureId)} gets ${expectedOutcome}`, async () => {
    assert.equal((await postInvite(sender, { fixtureId })).outcome, expectedOutcome);
  });
}

test('a user creates at most 200 invites a day', async () => {
  const responses = [];
  while (responses.length < 201) {
    responses.push(await postInvite(recipient));
  }
  assert.deepEqual(countOutcomes(responses), { 201: 200, '429 RATE_LIMITED': 1 });
});

for (const [operation, sendInviteRequest] of [
  ['reading', getInvite],
  ['accepting', acceptInvite],
]) {
  test(`${operation} an unknown invite is INVITE_NOT_FOUND`, async () => {
    assert.equal((await sendInviteRequest(recipient, 'abc')).outcome, '404 INVITE_NOT_FOUND');
  });

  test(`${operation} one's own invite is INVITE_OWN, even if it is used`, async () => {
    await acceptInvite(recipient);
    assert.equal((await sendInviteRequest(sender)).outcome, '409 INVITE_OWN');
  });

  test(`${operation} a used invite is INVITE_USED, even if it has expired`, async () => {
    await acceptInvite(recipient);
    await advanceDatabaseTime(database, '168 hours');
    assert.equal((await sendInviteRequest(recipient)).outcome, '410 INVITE_USED');
  });

  test(`${operation} a 7-day-old invite is INVITE_EXPIRED, even for a friend`, async () => {
    await acceptInvite(recipient, await createInviteToken(server, sender));
    await advanceDatabaseTime(database, '168 hours');
    assert.equal((await sendInviteRequest(recipient)).outcome, '410 INVITE_EXPIRED');
  });

  test(`${operation} a friend's invite is ALREADY_FRIENDS, even without a profile`, async () => {
    await acceptInvite(recipient, await createInviteToken(server, sender));
    await sendRequest(server, 'DELETE /profile', { user: recipient });
    assert.equal((await sendInviteRequest(recipient)).outcome, '409 ALREADY_FRIENDS');
  });

  test(`${operation} is INVITE_NOT_FOUND after the sender turns the ranking off`, async () => {
    await sendRequest(server, 'DELETE /profile', { user: sender });
    assert.equal((await sendInviteRequest(recipient)).outcome, '404 INVITE_NOT_FOUND');
  });
}

test('accepting requires a profile', async () => {
  assert.equal((await acceptInvite(await createUser(database))).outcome, '409 PROFILE_REQUIRED');
});

test('a refused accept does not consume the invite', async () => {
  await acceptInvite(await createUser(database));
  assert.equal((await acceptInvite(recipient)).outcome, '204');
});

test('an invite stays used after the recipient deletes the account', async () => {
  await acceptInvite(recipient);
  await sendRequest(server, 'DELETE /account', { user: recipient });
  assert.equal((await getInvite()).outcome, '410 INVITE_USED');
});

test('of 50 simultaneous accepts on two processes, one succeeds', async (context) => {
  const servers = [server, await spawnTestServer(context, databaseUrl)];
  const users = await Promise.all(Array.from({ length: 50 }, () => createRankedUser(database)));
  const responses = await Promise.all(
    users.map((user, index) => acceptInvite(user, inviteToken, servers[index % 2])),
  );
  assert.deepEqual(countOutcomes(responses), { 204: 1, '410 INVITE_USED': 49 });
  assert.equal(await countRows(database, 'friendships'), 1);
});

test("two users who accept each other's invites at once become friends once", async () => {
  const acceptMutualInvites = async () => {
    const users = [await createRankedUser(database), await createRankedUser(database)];
    const tokens = await Promise.all(users.map((user) => createInviteToken(server, user)));
    return Promise.all([acceptInvite(users[0], tokens[1]), acceptInvite(users[1], tokens[0])]);
  };
  const responses = (await Promise.all(Array.from({ length: 20 }, acceptMutualInvites))).flat();
  assert.deepEqual(countOutcomes(responses), { 204: 20, '409 ALREADY_FRIENDS': 20 });
  assert.equal(await countRows(database, 'friendships'), 20);
});
