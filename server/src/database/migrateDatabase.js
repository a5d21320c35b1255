import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './connectDatabase.js';
import { DatabaseUnavailableError } from './DatabaseUnavailableError.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export const migrateDatabase = async (databaseUrl) => {
  // Not the server's pool, whose statement timeout would cancel a long migration.
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw new DatabaseUnavailableError(error);
  });
  try {
    const migrations = await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(({ name }) => name);
  } finally {
    await client.end();
  }
};
