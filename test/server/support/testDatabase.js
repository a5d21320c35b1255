import { randomBytes } from 'node:crypto';
import { after } from 'node:test';
import { createDatabase, dropDatabase } from '../../../dev/createDatabase.js';
import { loadDevConfig } from '../../../dev/loadDevConfig.js';
import { connectDatabase } from '../../../server/src/database/connectDatabase.js';
import { migrateDatabase } from '../../../server/src/database/migrateDatabase.js';
import { selectSeasonFixtures } from '../../../server/src/features/fixture/fixtureQueries.js';

/** Creates a database for one test file and drops it after the file's tests. */
export const createTestDatabase = async ({ isMigrated = true } = {}) => {
  const target = {
    serverUrl: loadDevConfig(process.env).databaseUrl,
    name: `buzzerlog_test_${randomBytes(6).toString('hex')}`,
  };
  const databaseUrl = await createDatabase(target);
  const database = connectDatabase(databaseUrl);
  after(async () => {
    await database.close();
    await dropDatabase(target);
  });
  if (isMigrated) {
    await migrateDatabase(databaseUrl);
  }
  return { database, databaseUrl };
};

export const deleteFixtures = (database) =>
  database.query('DELETE FROM fixtures; DELETE FROM seasons');

export const selectFixtures = async (database, season = '2026-27') =>
  (await selectSeasonFixtures(database, season)).fixtures;

export const selectStatusById = async (database) =>
  Object.fromEntries((await selectFixtures(database)).map(({ id, status }) => [id, status]));
