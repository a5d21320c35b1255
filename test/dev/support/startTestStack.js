import { randomBytes } from 'node:crypto';
import { dropDatabase } from '../../../dev/createDatabase.js';
import { loadDevConfig } from '../../../dev/loadDevConfig.js';
import { startStack } from '../../../dev/startStack.js';

/** Starts the stack of `npm run dev` on free ports, with a database that `stop` drops. */
export const startTestStack = async (seed, environment = {}) => {
  const config = loadDevConfig({
    DATABASE_URL: process.env.DATABASE_URL,
    PORT: '0',
    PREVIEW_PORT: '0',
    ...environment,
  });
  const databaseName = `buzzerlog_test_${randomBytes(8).toString('hex')}`;
  const dropTestDatabase = () =>
    dropDatabase({ serverUrl: config.databaseUrl, name: databaseName });

  try {
    const stack = await startStack({ config, databaseName, seed, shouldWatchFiles: false });
    return { ...stack, stop: () => stack.stop().finally(dropTestDatabase) };
  } catch (error) {
    // Without a reachable server the drop fails too, and `error` has the clearer message.
    await Promise.allSettled([dropTestDatabase()]);
    throw error;
  }
};
