import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { insertFriendship } from '../../../../server/src/features/ranking/friendshipQueries.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { countRows } from '../../support/testDatabase.js';
import { createRankedUser, getRankingNicknames } from '../../support/testUsers.js';

const TWELVE_SYLLABLES = '안양의승리요정은바로나야';

const { server, database } = await registerTestServer();
let user;
let friend;

beforeEach(async () => {
  user = await createRankedUser(database, { nickname: 'Mina', wins: 1, losses: 1 });
  friend = await createRankedUser(database, { nickname: 'Joon', wins: 3, losses: 1 });
  await insertFriendship(database, user.userId, friend.userId);
});

const putProfile = (overrides) =>
  sendRequest(server, 'PUT /profile', {
    user,
    body: { nickname: 'Mina', wins: 1, losses: 1, ...overrides },
  });

test("the ranking has the user and friends, but not a friend's friends", async () => {
  await insertFriendship(database, friend.userId, (await createRankedUser(database)).userId);
  assert.deepEqual((await sendRequest(server, 'GET /ranking', { user })).body, [
    { userId: friend.userId, nickname: 'Joon', wins: 3, losses: 1, rank: 1 },
    { userId: user.userId, nickname: 'Mina', wins: 1, losses: 1, rank: 2 },
  ]);
});

test("new totals reorder a friend's ranking", async () => {
  await putProfile({ wins: 10_000, losses: 0 });
  assert.deepEqual(await getRankingNicknames(server, friend), ['Mina', 'Joon']);
});

test("ranking off deletes the profile and removes the user from a friend's list", async () => {
  await sendRequest(server, 'DELETE /profile', { user });
  assert.equal(await countRows(database, 'profiles'), 1);
  assert.deepEqual(await getRankingNicknames(server, friend), ['Joon']);
});

test('with ranking off, the ranking is empty', async () => {
  await sendRequest(server, 'DELETE /profile', { user });
  assert.deepEqual(await getRankingNicknames(server, user), []);
});

test('friendships survive ranking off and on', async () => {
  await sendRequest(server, 'DELETE /profile', { user });
  await putProfile();
  assert.deepEqual(await getRankingNicknames(server, user), ['Joon', 'Mina']);
});

test('removing a friend changes both rankings', async () => {
  await sendRequest(server, `DELETE /friends/${friend.userId}`, { user });
  assert.deepEqual(await getRankingNicknames(server, user), ['Mina']);
  assert.deepEqual(await getRankingNicknames(server, friend), ['Joon']);
});

test('removing a friend can be repeated', async () => {
  const route = `DELETE /friends/${friend.userId}`;
  await sendRequest(server, route, { user });
  assert.equal((await sendRequest(server, route, { user })).outcome, '204');
});

test('a malformed friend id is refused', async () => {
  const { outcome } = await sendRequest(server, 'DELETE /friends/joon', { user });
  assert.equal(outcome, '400 VALIDATION_FAILED');
});

for (const [description, nickname, expectedNickname] of [
  ['markup is returned as typed', '<b>"x"</b>', '<b>"x"</b>'],
  ['twelve syllables in NFC is accepted', TWELVE_SYLLABLES, TWELVE_SYLLABLES],
  ['twelve syllables in NFD is stored in NFC', TWELVE_SYLLABLES.normalize('NFD'), TWELVE_SYLLABLES],
]) {
  test(`a nickname of ${description}`, async () => {
    await putProfile({ nickname });
    assert.deepEqual(await getRankingNicknames(server, friend), ['Joon', expectedNickname]);
  });
}

for (const overrides of [
  { nickname: '민' },
  { nickname: `${TWELVE_SYLLABLES}요` },
  { nickname: 'a\0b' },
  { nickname: '\u3164\u3164' },
  { nickname: 12 },
  { wins: -1 },
  { wins: 10_001 },
  { wins: 1.5 },
  { wins: '3' },
  { losses: null },
]) {
  test(`PUT /profile refuses ${JSON.stringify(overrides)}`, async () => {
    assert.equal((await putProfile(overrides)).outcome, '400 VALIDATION_FAILED');
  });
}

test('a body over 16 KB is PAYLOAD_TOO_LARGE', async () => {
  const { outcome } = await putProfile({ nickname: 'x'.repeat(16 * 1024) });
  assert.equal(outcome, '413 PAYLOAD_TOO_LARGE');
});
