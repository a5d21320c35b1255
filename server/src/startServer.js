import { buildApp } from './app.js';

const DRAIN_TIMEOUT_MS = 10_000;

const closeApp = async (app) => {
  app.log.info('draining requests');
  // Node closes only the connections that are idle now. The others close after their response.
  app.server.keepAliveTimeout = 1;
  const drainTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  try {
    await app.close();
  } finally {
    clearTimeout(drainTimer);
  }
};

/**
 * Starts the backend, whether or not the database is reachable. Logs go to `options.logStream`, by
 * default standard output. `close` resolves after the requests in progress have been answered.
 */
export const startServer = async (config, options) => {
  const app = buildApp(config, options);
  try {
    const url = await app.listen({
      host: config.host,
      port: config.port,
      listenTextResolver: () => `listening on port ${app.server.address().port}`,
    });
    return { url, close: () => closeApp(app) };
  } catch (error) {
    // Open database connections would keep the process running.
    await app.close();
    throw error;
  }
};
