import { parseArgs } from 'node:util';
import { loadDatabaseUrl } from '../config.js';
import { connectDatabase } from '../database/connectDatabase.js';
import { ImportError } from '../features/fixtureImport/ImportError.js';
import { importFixtureFiles } from '../features/fixtureImport/importFixtures.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run import -- [--postpone-missing] [--force] PATH...';
const OPTIONS = { force: { type: 'boolean' }, 'postpone-missing': { type: 'boolean' } };

const parseArguments = () => {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new ImportError(`${error.message}\n${USAGE}`);
  }
};

await runCommand(async () => {
  const { values, positionals: paths } = parseArguments();
  if (paths.length === 0) {
    throw new ImportError(`PATH is missing\n${USAGE}`);
  }
  const database = connectDatabase(loadDatabaseUrl(process.env));
  try {
    const summary = await importFixtureFiles(database, paths, {
      force: values.force,
      postponeMissing: values['postpone-missing'],
    });
    console.log(JSON.stringify(summary));
  } finally {
    await database.close();
  }
});
