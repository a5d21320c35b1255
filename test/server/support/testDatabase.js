import { randomBytes } from 'node:crypto';
import { after } from 'node:test';
import { createDatabase, dropDatabase } from '../../../dev/createDatabase.js';
import { loadDevConfig } from '../../../dev/loadDevConfig.js';
import { connectDatabase } from '../../../server/src/database/connectDatabase.js';
import { migrateDatabase } from '../../../server/src/database/migrateDatabase.js';
import { selectSeasonFixtures } from '../../../server/src/features/fixture/fixtureQueries.js';

const TIMESTAMP_COLUMNS = [
  ['sign_in_codes', 'created_at'],
  ['sign_in_failures', 'created_at'],
  ['sessions', 'last_used_at'],
  ['invites', 'created_at'],
  ['invites', 'expires_at'],
  ['feed_state', 'polled_at'],
];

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

/** Simulates the passing of `interval`, such as `10 minutes`, by moving timestamps back. */
export const advanceDatabaseTime = async (database, interval) => {
  for (const [table, column] of TIMESTAMP_COLUMNS) {
    await database.query(`UPDATE ${table} SET ${column} = ${column} - $1::interval`, [interval]);
  }
};

export const countRows = async (database, table) =>
  (await database.query(`SELECT FROM ${table}`)).rowCount;

/** Returns every value of every table, one on each line. */
export const dumpDatabase = async (database) => {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const results = await Promise.all(
    tables.rows.map(({ tablename }) => database.query(`SELECT * FROM ${tablename}`)),
  );
  return results.flatMap(({ rows }) => rows.flatMap(Object.values)).join('\n');
};

export const countBlockedQueries = async (database) => {
  const { rowCount } = await database.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
};

export const hasBlockedQuery = async (database) => (await countBlockedQueries(database)) > 0;
