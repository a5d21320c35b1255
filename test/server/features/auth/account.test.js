import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildFixture } from '../../../fakeServer/buildFixture.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { registerDevice, watchFixture } from '../../support/socketClient.js';
import { advanceDatabaseTime, dumpDatabase, hasBlockedQuery } from '../../support/testDatabase.js';
import {
  createInviteToken,
  createRankedUser,
  requestCode,
  signInUser,
  verifyCode,
} from '../../support/testUsers.js';
import { waitUntil } from '../../support/waitUntil.js';

const EMAIL = 'hana@example.com';
const PROFILE = { nickname: '하나', wins: 30, losses: 10 };
const FIXTURE = buildFixture({ status: 'scheduled' });

const { server, database } = await registerTestServer({ fixtures: [FIXTURE] });
let user;

beforeEach(async () => {
  user = await signInUser(server, EMAIL);
});

const getAccount = () => sendRequest(server, 'GET /account', { user });

const putProfile = () => sendRequest(server, 'PUT /profile', { user, body: PROFILE });

const createFriendship = async (sender, recipient) => {
  const token = await createInviteToken(server, sender);
  await sendRequest(server, `POST /invites/${token}/accept`, { user: recipient });
};

for (const route of [
  'POST /auth/logout',
  'GET /account',
  'DELETE /account',
  'PUT /profile',
  'DELETE /profile',
  'GET /ranking',
  'DELETE /friends/1',
  'POST /invites',
  'POST /invites/1/accept',
  'POST /devices',
  'DELETE /devices',
  'POST /live-watch',
  'DELETE /live-watch',
]) {
  test(`${route} requires a token`, async () => {
    assert.equal((await sendRequest(server, route)).outcome, '401 UNAUTHORIZED');
  });
}

test('a new account has no profile', async () => {
  assert.deepEqual((await getAccount()).body, { userId: user.userId, email: EMAIL, profile: null });
});

test('a new phone reads the stored profile', async () => {
  await putProfile();
  user = await signInUser(server, EMAIL);
  assert.deepEqual((await getAccount()).body.profile, PROFILE);
});

test('signing in elsewhere revokes the earlier token', async () => {
  await signInUser(server, EMAIL);
  assert.equal((await getAccount()).outcome, '401 UNAUTHORIZED');
});

test('signing out revokes the token', async () => {
  await sendRequest(server, 'POST /auth/logout', { user });
  assert.equal((await getAccount()).outcome, '401 UNAUTHORIZED');
});

test('a token expires after 180 idle days', async () => {
  await advanceDatabaseTime(database, '180 days');
  assert.equal((await getAccount()).outcome, '401 UNAUTHORIZED');
});

test('using a token renews it', async () => {
  await advanceDatabaseTime(database, '179 days');
  await getAccount();
  await advanceDatabaseTime(database, '179 days');
  assert.equal((await getAccount()).outcome, '200');
});

test('the database has no code, session token or invite token', async () => {
  await putProfile();
  const inviteToken = await createInviteToken(server, user);
  const secrets = [server.getLastCode(EMAIL), user.token, inviteToken];
  assert.doesNotMatch(await dumpDatabase(database), new RegExp(`^(${secrets.join('|')})$`, 'm'));
});

test('a deleted account leaves no row that identifies it', async () => {
  await putProfile();
  await createFriendship(user, await createRankedUser(database));
  await createFriendship(await createRankedUser(database), user);
  await registerDevice(server, user, { pushToken: 'phone-of-hana' });
  await watchFixture(server, user, FIXTURE.id);
  await requestCode(server, EMAIL);
  await verifyCode(server, EMAIL, 'wrong');
  const identifiers = [user.userId, EMAIL, PROFILE.nickname, 'phone-of-hana'];
  const findStoredIdentifiers = async () => {
    const dump = await dumpDatabase(database);
    return identifiers.filter((identifier) => dump.includes(identifier));
  };
  assert.deepEqual(await findStoredIdentifiers(), identifiers);

  await sendRequest(server, 'DELETE /account', { user });

  assert.deepEqual(await findStoredIdentifiers(), []);
});

test('the address of a deleted account signs up as a new user', async () => {
  const deletedUserId = user.userId;
  await sendRequest(server, 'DELETE /account', { user });
  user = await signInUser(server, EMAIL);
  assert.equal((await getAccount()).outcome, '200');
  assert.notEqual(user.userId, deletedUserId);
});

test('a write that races with account deletion is UNAUTHORIZED', async () => {
  let pendingResponse;
  await database.runTransaction(async (transaction) => {
    await transaction.query('DELETE FROM users');
    pendingResponse = putProfile();
    await waitUntil(() => hasBlockedQuery(database));
  });
  assert.equal((await pendingResponse).outcome, '401 UNAUTHORIZED');
});
