import assert from 'node:assert/strict';
import { startFakeServer } from '../../fakeServer/startFakeServer.js';
import {
  advanceDatabaseTime,
  createTestDatabase,
  deleteFixtures,
} from '../../server/support/testDatabase.js';
import { putFixtures, startTestServer } from '../../server/support/testServer.js';
import { deleteAccounts } from '../../server/support/testUsers.js';

const { database, databaseUrl } = await createTestDatabase();

const startRealBackend = async (context, fixtures) => {
  await deleteAccounts(database);
  await deleteFixtures(database);
  const { url, getLastCode } = await startTestServer(context, databaseUrl);
  const setFixtures = async (rows) => assert.equal((await putFixtures(url, rows)).status, 200);
  await setFixtures(fixtures);
  const expireInvites = () => advanceDatabaseTime(database, '7 days');
  return { url, setFixtures, getLastCode, expireInvites };
};

const startFakeBackend = async (context, fixtures) => {
  const server = await startFakeServer({ fixtures });
  context.after(server.close);
  const { findCode, expireInvites } = server.accounts;
  return { ...server, getLastCode: findCode, expireInvites };
};

/** Each starts a server for one test: `{ url, setFixtures, getLastCode, expireInvites }`. */
export const CONTRACT_SERVERS = { real: startRealBackend, fake: startFakeBackend };
