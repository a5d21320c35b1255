import { parseArgs } from 'node:util';
import { runCommand } from '../server/src/cli/runCommand.js';
import { ConfigError } from '../server/src/config.js';
import { loadDevConfig } from './loadDevConfig.js';
import { startStack } from './startStack.js';
import { TEST_ACCOUNTS } from './testAccounts.js';

const USAGE = 'Usage: npm run dev -- [--fixtures PATH]...';
const OPTIONS = { fixtures: { type: 'string', multiple: true } };

const parseFixturePaths = () => {
  try {
    return parseArgs({ options: OPTIONS }).values.fixtures;
  } catch (error) {
    throw new ConfigError(`${error.message}\n${USAGE}`);
  }
};

await runCommand(async () => {
  const fixturePaths = parseFixturePaths();
  const databaseName = fixturePaths ? 'buzzerlog_dev_records' : 'buzzerlog_dev_sample';
  const stack = await startStack({
    config: loadDevConfig(process.env),
    databaseName,
    seed: { fixturePaths, now: Date.now(), accounts: TEST_ACCOUNTS },
    shouldWatchFiles: true,
    onMail: ({ recipients, code }) => console.log(`Sign-in code for ${recipients}: ${code}`),
  });

  console.log('Building the preview. The first build can take a minute.');
  await stack.buildPreview();

  const dataDescription = fixturePaths
    ? `records from ${fixturePaths.join(', ')}`
    : 'sample data with generated scores; for real records, run npm run dev -- --fixtures PATH';
  console.log(`
BuzzerLog is running. Press Ctrl+C to stop.

  Preview   ${stack.previewUrl}
  Backend   ${stack.backendUrl}
  Mail      ${stack.previewUrl}/mail
  Database  ${databaseName}
  Games     ${dataDescription}

Sign in with any address; its code appears here. These test accounts are friends of each other:

${TEST_ACCOUNTS.map(({ email }) => `  ${email}`).join('\n')}
`);
});
