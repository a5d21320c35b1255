import assert from 'node:assert/strict';
import { startFakeServer } from '../../fakeServer/startFakeServer.js';
import { createTestDatabase, deleteFixtures } from '../../server/support/testDatabase.js';
import { putFixtures, startTestServer } from '../../server/support/testServer.js';

const { database, databaseUrl } = await createTestDatabase();

const startRealBackend = async (context, fixtures) => {
  await deleteFixtures(database);
  const { url } = await startTestServer(context, databaseUrl);
  const setFixtures = async (rows) => assert.equal((await putFixtures(url, rows)).status, 200);
  await setFixtures(fixtures);
  return { url, setFixtures };
};

const startFakeBackend = async (context, fixtures) => {
  const server = await startFakeServer({ fixtures });
  context.after(server.close);
  return server;
};

/** Each function starts a server for one test and returns `{ url, setFixtures }`. */
export const CONTRACT_SERVERS = { real: startRealBackend, fake: startFakeBackend };
