import { after, beforeEach } from 'node:test';
import { importFixtureRows } from '../../../server/src/features/fixtureImport/importFixtures.js';
import { createTestDatabase, deleteFixtures } from './testDatabase.js';
import { startTestServer } from './testServer.js';
import { deleteAccounts } from './testUsers.js';

/** Starts one backend for a test file. Each test begins with `fixtures` and no account. */
export const registerTestServer = async ({ fixtures = [], environment } = {}) => {
  const { database, databaseUrl } = await createTestDatabase();
  const server = await startTestServer({ after }, databaseUrl, environment);
  beforeEach(async () => {
    await deleteAccounts(database);
    await deleteFixtures(database);
    await importFixtureRows(database, fixtures);
  });
  return { server, database, databaseUrl };
};
