import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { sendRequest } from '../server/support/sendRequest.js';
import { CONTRACT_SERVERS } from './support/contractServers.js';
import { createFriendship, fetchRanks, signUpWithProfile } from './support/contractUsers.js';

const createTwoFriends = async (server) => {
  const user = await signUpWithProfile(server, 'Ara', 3, 1);
  const friend = await signUpWithProfile(server, 'Bomi', 1, 1);
  await createFriendship(server, user, friend);
  return { user, friend };
};

for (const [serverName, startServer] of Object.entries(CONTRACT_SERVERS)) {
  describe(`${serverName} server`, () => {
    test('an uploaded profile is returned with the account, as typed', async (context) => {
      const server = await startServer(context, []);
      const user = await signUpWithProfile(server, 'Ara');
      const body = { nickname: '<b>"x"</b>', wins: 30, losses: 10 };
      assert.equal((await sendRequest(server, 'PUT /profile', { user, body })).outcome, '204');
      assert.deepEqual((await sendRequest(server, 'GET /account', { user })).body.profile, body);
    });

    test('a nickname of one character is refused', async (context) => {
      const server = await startServer(context, []);
      const user = await signUpWithProfile(server, 'Ara');
      const body = { nickname: 'A', wins: 0, losses: 0 };
      const { outcome } = await sendRequest(server, 'PUT /profile', { user, body });
      assert.equal(outcome, '400 VALIDATION_FAILED');
    });

    test("a ranking without friends is the user's own row", async (context) => {
      const server = await startServer(context, []);
      const user = await signUpWithProfile(server, 'Ara', 3, 1);
      assert.deepEqual((await sendRequest(server, 'GET /ranking', { user })).body, [
        { userId: user.userId, nickname: 'Ara', wins: 3, losses: 1, rank: 1 },
      ]);
    });

    test('equal win rates share a rank, with more games first', async (context) => {
      const server = await startServer(context, []);
      const { user } = await createTwoFriends(server);
      await createFriendship(server, user, await signUpWithProfile(server, 'Mina', 9, 3));
      assert.deepEqual(await fetchRanks(server, user), ['1 Mina', '1 Ara', '3 Bomi']);
    });

    test('a row without games is last and has no rank', async (context) => {
      const server = await startServer(context, []);
      const user = await signUpWithProfile(server, 'Ara');
      await createFriendship(server, user, await signUpWithProfile(server, 'Sol', 0, 2));
      assert.deepEqual(await fetchRanks(server, user), ['1 Sol', 'null Ara']);
    });

    test("DELETE /profile empties the user's ranking", async (context) => {
      const server = await startServer(context, []);
      const { user } = await createTwoFriends(server);
      assert.equal((await sendRequest(server, 'DELETE /profile', { user })).outcome, '204');
      assert.deepEqual(await fetchRanks(server, user), []);
    });

    test('DELETE /profile hides the user from a friend', async (context) => {
      const server = await startServer(context, []);
      const { user, friend } = await createTwoFriends(server);
      await sendRequest(server, 'DELETE /profile', { user });
      assert.deepEqual(await fetchRanks(server, friend), ['1 Bomi']);
    });

    test('a repeated DELETE /profile is acknowledged', async (context) => {
      const server = await startServer(context, []);
      const user = await signUpWithProfile(server, 'Ara');
      await sendRequest(server, 'DELETE /profile', { user });
      assert.equal((await sendRequest(server, 'DELETE /profile', { user })).outcome, '204');
    });

    test('DELETE /friends/:userId ends the friendship for both users', async (context) => {
      const server = await startServer(context, []);
      const { user, friend } = await createTwoFriends(server);
      const { outcome } = await sendRequest(server, `DELETE /friends/${friend.userId}`, { user });
      assert.equal(outcome, '204');
      assert.deepEqual(await fetchRanks(server, user), ['1 Ara']);
      assert.deepEqual(await fetchRanks(server, friend), ['1 Bomi']);
    });
  });
}
