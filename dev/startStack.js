import { ConfigError } from '../server/src/config.js';
import { startServer } from '../server/src/startServer.js';
import { isSampleSeed, prepareDatabase } from './prepareDatabase.js';
import { startPreviewServer } from './previewServer/startPreviewServer.js';

const convertListenError = (error, variableName) =>
  error.syscall === 'listen'
    ? new ConfigError(
        `Cannot listen on port ${error.port} (${error.code}): set ${variableName} to a free port`,
      )
    : error;

/**
 * Prepares the database `databaseName` on the server of `config.databaseUrl`, then starts the
 * backend and the preview. Each database has its own browser storage.
 */
export const startStack = async ({ config, databaseName, seed, shouldWatchFiles }) => {
  const databaseUrl = await prepareDatabase({
    serverUrl: config.databaseUrl,
    name: databaseName,
    seed,
  });

  const backend = await startServer({ ...config, databaseUrl }).catch((error) => {
    throw convertListenError(error, 'PORT');
  });

  const preview = await startPreviewServer({
    port: config.previewPort,
    backendUrl: backend.url,
    storageName: databaseName,
    isSampleData: isSampleSeed(seed),
    shouldWatchFiles,
  }).catch(async (error) => {
    await backend.close();
    throw convertListenError(error, 'PREVIEW_PORT');
  });

  const stopStack = async () => {
    await preview.stop();
    await backend.close();
  };
  return {
    backendUrl: backend.url,
    previewUrl: preview.url,
    databaseUrl,
    buildPreview: preview.buildBundle,
    stop: stopStack,
  };
};
