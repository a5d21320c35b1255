import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const DUPLICATE_DATABASE_CODE = '42P04';

/** Runs `statement` on its own connection, without the statement timeout of the backend's pool. */
export const executeStatement = async (databaseUrl, statement, values) => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement, values);
  } finally {
    await client.end();
  }
};

/** Creates the database `name` on the server of `serverUrl` if it is absent. Returns its URL. */
export const createDatabase = async ({ serverUrl, name }) => {
  try {
    await executeStatement(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE_CODE) {
      throw error;
    }
  }
  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = `/${encodeURIComponent(name)}`;
  return databaseUrl.href;
};

/**
 * Ends this role's connections to the database `name`, and drops it. `WITH (FORCE)` is not used,
 * because PostgreSQL refuses it to a role other than a superuser while autovacuum is running.
 */
export const dropDatabase = async ({ serverUrl, name }) => {
  const identifier = pg.escapeIdentifier(name);
  await executeStatement(serverUrl, `ALTER DATABASE ${identifier} ALLOW_CONNECTIONS false`);
  await executeStatement(
    serverUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND usename = current_user`,
    [name],
  );
  await executeStatement(serverUrl, `DROP DATABASE ${identifier}`);
};
