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

/** Drops the database `name` if it exists, and ends its open connections. */
export const dropDatabase = ({ serverUrl, name }) =>
  executeStatement(serverUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
