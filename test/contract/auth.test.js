import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { sendRequest } from '../server/support/sendRequest.js';
import { requestCode, signInUser, verifyCode } from '../server/support/testUsers.js';
import { CONTRACT_SERVERS } from './support/contractServers.js';

const EMAIL = 'ara@example.com';
const AUTHORIZED_ROUTES = [
  ['POST /auth/logout', {}],
  ['GET /account'],
  ['DELETE /account'],
  ['PUT /profile', { nickname: 'Ara', wins: 1, losses: 0 }],
  ['DELETE /profile'],
  ['GET /ranking'],
  ['DELETE /friends/00000000-0000-4000-8000-000000000000'],
  ['POST /invites', {}],
  [`POST /invites/${'0'.repeat(32)}/accept`, {}],
];

const fetchAccount = (server, user) => sendRequest(server, 'GET /account', { user });

for (const [serverName, startServer] of Object.entries(CONTRACT_SERVERS)) {
  describe(`${serverName} server`, () => {
    test('a new account has its address and no profile', async (context) => {
      const server = await startServer(context, []);
      const user = await signInUser(server, EMAIL);
      assert.deepEqual((await fetchAccount(server, user)).body, {
        userId: user.userId,
        email: 'ara@example.com',
        profile: null,
      });
    });

    test('a code request is acknowledged', async (context) => {
      const server = await startServer(context, []);
      assert.equal((await requestCode(server, EMAIL, 'ko')).outcome, '204');
    });

    test('an immediate second code request is refused', async (context) => {
      const server = await startServer(context, []);
      await requestCode(server, EMAIL, 'ko');
      assert.equal((await requestCode(server, EMAIL, 'ko')).outcome, '429 RATE_LIMITED');
    });

    test('a code works once', async (context) => {
      const server = await startServer(context, []);
      await requestCode(server, EMAIL);
      const code = server.getLastCode(EMAIL);
      assert.equal((await verifyCode(server, EMAIL, code)).outcome, '200');
      assert.equal((await verifyCode(server, EMAIL, code)).outcome, '400 CODE_INVALID');
    });

    test('signing in again revokes the earlier token', async (context) => {
      const server = await startServer(context, []);
      const earlierSession = await signInUser(server, EMAIL);
      await signInUser(server, EMAIL);
      assert.equal((await fetchAccount(server, earlierSession)).outcome, '401 UNAUTHORIZED');
    });

    test('POST /auth/logout revokes the token', async (context) => {
      const server = await startServer(context, []);
      const user = await signInUser(server, EMAIL);
      assert.equal(
        (await sendRequest(server, 'POST /auth/logout', { user, body: {} })).status,
        204,
      );
      assert.equal((await fetchAccount(server, user)).outcome, '401 UNAUTHORIZED');
    });

    test("a deleted account's address signs up as a new user", async (context) => {
      const server = await startServer(context, []);
      const user = await signInUser(server, EMAIL);
      assert.equal((await sendRequest(server, 'DELETE /account', { user })).status, 204);
      const { body } = await fetchAccount(server, await signInUser(server, EMAIL));
      assert.equal(body.email, 'ara@example.com');
      assert.notEqual(body.userId, user.userId);
    });

    for (const [route, body] of AUTHORIZED_ROUTES) {
      test(`${route} refuses an unknown token`, async (context) => {
        const server = await startServer(context, []);
        const { outcome } = await sendRequest(server, route, { user: { token: 'unknown' }, body });
        assert.equal(outcome, '401 UNAUTHORIZED');
      });
    }

    test('POST /usage needs no token', async (context) => {
      const server = await startServer(context, []);
      const body = { installId: randomUUID(), attendanceCount: 3, day: '2027-01-08' };
      assert.equal((await sendRequest(server, 'POST /usage', { body })).outcome, '204');
    });
  });
}
