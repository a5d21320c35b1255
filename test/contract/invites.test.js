import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { sendRequest } from '../server/support/sendRequest.js';
import { createInviteToken, signInUser } from '../server/support/testUsers.js';
import { CONTRACT_SERVERS } from './support/contractServers.js';
import {
  acceptInvite,
  createFriendship,
  fetchRanks,
  signUpWithProfile,
} from './support/contractUsers.js';

const FIXTURE = buildFixture({ date: '2027-02-01', status: 'scheduled' });

// Each function changes the server so that `recipient` gets the refusal for `inviteToken`.
const SETUPS_BY_REFUSAL = {
  '404 INVITE_NOT_FOUND': ({ server, sender }) =>
    sendRequest(server, 'DELETE /profile', { user: sender }),
  '410 INVITE_USED': ({ server, recipient, inviteToken }) =>
    acceptInvite(server, recipient, inviteToken),
  '410 INVITE_EXPIRED': ({ server }) => server.expireInvites(),
  '409 ALREADY_FRIENDS': ({ server, sender, recipient }) =>
    createFriendship(server, recipient, sender),
};

const fetchInvite = (server, inviteToken, user) =>
  sendRequest(server, `GET /invites/${inviteToken}`, { user });

for (const [serverName, startServer] of Object.entries(CONTRACT_SERVERS)) {
  const startServerWithInvite = async (context, fixtureId) => {
    const server = await startServer(context, [FIXTURE]);
    const sender = await signUpWithProfile(server, 'Ara', 3, 1);
    const recipient = await signUpWithProfile(server, 'Bomi', 1, 1);
    const inviteToken = await createInviteToken(server, sender, fixtureId);
    return { server, sender, recipient, inviteToken };
  };

  describe(`${serverName} server`, () => {
    test('POST /invites returns a token, its link and an expiry time', async (context) => {
      const { server, sender } = await startServerWithInvite(context);
      const { body } = await sendRequest(server, 'POST /invites', { user: sender, body: {} });
      assert.match(body.token, /^[0-9a-f]{32}$/);
      assert.equal(body.url, `https://buzzerlog.test/invite/${body.token}`);
      assert.ok(Date.parse(body.expiresAt) > Date.now());
    });

    test('POST /invites refuses an unknown fixture', async (context) => {
      const { server, sender } = await startServerWithInvite(context);
      const request = { user: sender, body: { fixtureId: 'unknown' } };
      assert.equal((await sendRequest(server, 'POST /invites', request)).outcome, '404 NOT_FOUND');
    });

    test("a signed-out user reads the sender's nickname and the fixture", async (context) => {
      const { server, inviteToken } = await startServerWithInvite(context, FIXTURE.id);
      assert.deepEqual((await fetchInvite(server, inviteToken)).body, {
        senderNickname: 'Ara',
        fixture: FIXTURE,
      });
    });

    test('an invite without a game has a null fixture', async (context) => {
      const { server, inviteToken } = await startServerWithInvite(context);
      assert.equal((await fetchInvite(server, inviteToken)).body.fixture, null);
    });

    test('accepting puts both users in both rankings', async (context) => {
      const { server, sender, recipient, inviteToken } = await startServerWithInvite(context);
      assert.equal((await acceptInvite(server, recipient, inviteToken)).outcome, '204');
      assert.deepEqual(await fetchRanks(server, sender), ['1 Ara', '2 Bomi']);
      assert.deepEqual(await fetchRanks(server, recipient), ['1 Ara', '2 Bomi']);
    });

    for (const [refusal, setUpRefusal] of Object.entries(SETUPS_BY_REFUSAL)) {
      test(`reading and accepting both give ${refusal}`, async (context) => {
        const testData = await startServerWithInvite(context);
        const { server, recipient, inviteToken } = testData;
        await setUpRefusal(testData);
        assert.equal((await fetchInvite(server, inviteToken, recipient)).outcome, refusal);
        assert.equal((await acceptInvite(server, recipient, inviteToken)).outcome, refusal);
      });
    }

    test('the sender gets 409 INVITE_OWN', async (context) => {
      const { server, sender, inviteToken } = await startServerWithInvite(context);
      assert.equal((await fetchInvite(server, inviteToken, sender)).outcome, '409 INVITE_OWN');
    });

    test('a truncated token gives 404 INVITE_NOT_FOUND', async (context) => {
      const server = await startServer(context, []);
      assert.equal((await fetchInvite(server, '0123abcd')).outcome, '404 INVITE_NOT_FOUND');
    });

    test('creating an invite needs a profile', async (context) => {
      const server = await startServer(context, []);
      const user = await signInUser(server, 'hana@example.com');
      const { outcome } = await sendRequest(server, 'POST /invites', { user, body: {} });
      assert.equal(outcome, '409 PROFILE_REQUIRED');
    });

    test('accepting an invite needs a profile', async (context) => {
      const { server, inviteToken } = await startServerWithInvite(context);
      const user = await signInUser(server, 'hana@example.com');
      assert.equal((await acceptInvite(server, user, inviteToken)).outcome, '409 PROFILE_REQUIRED');
    });
  });
}
