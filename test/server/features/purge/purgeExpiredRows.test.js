import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { purgeExpiredRows } from '../../../../server/src/features/purge/purgeExpiredRows.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { advanceDatabaseTime, countRows } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';
import {
  createInviteToken,
  createRankedUser,
  requestCode,
  verifyCode,
} from '../../support/testUsers.js';
import { waitUntil } from '../../support/waitUntil.js';

const { server, database, databaseUrl } = await registerTestServer();

beforeEach(async () => {
  await createInviteToken(server, await createRankedUser(database));
  await requestCode(server, 'mina@example.com');
  await verifyCode(server, 'mina@example.com', 'wrong');
});

const countRowsAfter = async (interval, table) => {
  await advanceDatabaseTime(database, interval);
  await purgeExpiredRows(database);
  return countRows(database, table);
};

for (const [table, retainedAge, remainingInterval] of [
  ['sign_in_codes', '55 minutes', '5 minutes'],
  ['sign_in_failures', '23 hours', '1 hour'],
  ['invites', '36 days', '2 days'],
  ['sessions', '179 days', '1 day'],
]) {
  test(`${table} are kept for ${retainedAge} and purged ${remainingInterval} later`, async () => {
    assert.equal(await countRowsAfter(retainedAge, table), 1);
    assert.equal(await countRowsAfter(remainingInterval, table), 0);
  });
}

test('the profile of an idle account is kept', async () => {
  assert.equal(await countRowsAfter('2 years', 'profiles'), 1);
});

test('a running server purges without a request', async (context) => {
  await advanceDatabaseTime(database, '1 year');
  await startTestServer(context, databaseUrl);
  await waitUntil(async () => (await countRows(database, 'invites')) === 0);
  assert.equal(await countRows(database, 'sessions'), 0);
});
