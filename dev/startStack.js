import { once } from 'node:events';
import { createServer } from 'node:http';
import { ConfigError } from '../server/src/config.js';
import { startServer } from '../server/src/startServer.js';
import { isSampleSeed, prepareDatabase } from './prepareDatabase.js';
import { servePreview } from './previewServer/servePreview.js';
import { startMailServer } from './startMailServer.js';

const PREVIEW_HOST = '127.0.0.1';

const throwListenError = (error, variableName) => {
  throw error.syscall === 'listen'
    ? new ConfigError(
        `Cannot listen on port ${error.port} (${error.code}): set ${variableName} to a free port`,
      )
    : error;
};

const startServers = async ({ config, previewOptions, onMail, registerCleanup }) => {
  const mailServer = await startMailServer({ onMail });
  registerCleanup(mailServer.close);

  // The preview listens first, because its address is the base of the backend's invite links.
  const previewServer = createServer().listen(config.previewPort, PREVIEW_HOST);
  await once(previewServer, 'listening').catch((error) => throwListenError(error, 'PREVIEW_PORT'));
  registerCleanup(() => previewServer.close().closeAllConnections());
  const previewUrl = `http://${PREVIEW_HOST}:${previewServer.address().port}`;

  const backend = await startServer({
    ...config,
    publicUrl: config.publicUrl ?? previewUrl,
    smtpUrl: config.smtpUrl ?? mailServer.url,
  }).catch((error) => throwListenError(error, 'PORT'));
  registerCleanup(backend.close);

  const preview = await servePreview(previewServer, {
    ...previewOptions,
    previewUrl,
    backendUrl: backend.url,
    mails: mailServer.mails,
  });
  registerCleanup(preview.stopBundler);

  return {
    backendUrl: backend.url,
    previewUrl,
    buildPreview: preview.buildBundle,
    getLastCode: mailServer.getLastCode,
  };
};

/**
 * Prepares the database `databaseName` on the server of `config.databaseUrl`, then starts the SMTP
 * test server, the backend and the preview. Each database has its own browser storage.
 */
export const startStack = async ({ config, databaseName, seed, shouldWatchFiles, onMail }) => {
  const databaseUrl = await prepareDatabase({
    serverUrl: config.databaseUrl,
    name: databaseName,
    seed,
  });

  const cleanupCallbacks = [];
  const stopStack = async () => {
    for (const runCleanup of cleanupCallbacks.toReversed()) {
      await runCleanup();
    }
  };

  try {
    const servers = await startServers({
      config: { ...config, databaseUrl },
      previewOptions: {
        storageName: databaseName,
        isSampleData: isSampleSeed(seed),
        shouldWatchFiles,
      },
      onMail,
      registerCleanup: (callback) => cleanupCallbacks.push(callback),
    });
    return { ...servers, databaseUrl, stop: stopStack };
  } catch (error) {
    await stopStack();
    throw error;
  }
};
