import { ConfigError } from '../server/src/config.js';
import { connectDatabase } from '../server/src/database/connectDatabase.js';
import { migrateDatabase } from '../server/src/database/migrateDatabase.js';
import {
  importFixtureFiles,
  importFixtureRows,
} from '../server/src/features/fixtureImport/importFixtures.js';
import { TEAMS } from '../server/src/features/team/teams.js';
import { createDatabase } from './createDatabase.js';
import { generateSampleFixtures } from './sampleSeasons/generateSampleFixtures.js';
import { seedAccounts } from './testAccounts.js';

// A `seed` has `fixturePaths` (record files or directories) or `fixtures` (import rows). With
// neither, it selects the sample seasons as of its timestamp `now`. It can also have `accounts`.
export const isSampleSeed = ({ fixturePaths, fixtures }) => !fixturePaths && !fixtures;

const importSeed = (database, { fixturePaths, fixtures, now }) =>
  fixturePaths
    ? importFixtureFiles(database, fixturePaths)
    : importFixtureRows(database, fixtures ?? generateSampleFixtures(TEAMS, now));

/** Creates the database `name` if it is absent, migrates it, imports `seed` and returns its URL. */
export const prepareDatabase = async ({ serverUrl, name, seed }) => {
  const databaseUrl = await createDatabase({ serverUrl, name }).catch((error) => {
    // The AggregateError of a host name with several addresses has a code but no message.
    throw new ConfigError(
      `Cannot use PostgreSQL (${error.message || error.code}): set DATABASE_URL to a running ` +
        'server and a role with CREATEDB, as in postgres://user:password@127.0.0.1:5432/postgres',
    );
  });
  await migrateDatabase(databaseUrl);

  const database = connectDatabase(databaseUrl);
  try {
    await importSeed(database, seed);
    await seedAccounts(database, seed.accounts ?? []);
  } finally {
    await database.close();
  }
  return databaseUrl;
};
