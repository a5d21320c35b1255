import Fastify, { LogController } from 'fastify';
import { connectDatabase } from './database/connectDatabase.js';
import { createFixtureCache } from './features/fixture/fixtureCache.js';
import { registerFixtureRoutes } from './features/fixture/fixtureRoutes.js';
import { registerFixtureImportRoutes } from './features/fixtureImport/fixtureImportRoutes.js';
import { registerHealthRoutes } from './features/health/healthRoutes.js';
import { registerTeamRoutes } from './features/team/teamRoutes.js';
import { handleError, handleMalformedUrl, handleNotFound } from './http/errorHandlers.js';
import { LOG_SERIALIZERS } from './http/logSerializers.js';
import { setSecurityHeaders } from './http/securityHeaders.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Builds the Fastify application. It owns its services and closes them in `app.close()`. */
export const buildApp = (config, { logStream } = {}) => {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleMalformedUrl,
    logger: { level: config.logLevel, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    // Only failures are logged, one line each, so requests need no logger of their own.
    childLoggerFactory: (logger) => logger,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
  });

  const database = connectDatabase(config.databaseUrl, { logger: app.log });
  const services = { config, database, fixtureCache: createFixtureCache(database) };
  app.addHook('onClose', () => database.close());

  app.addHook('onRequest', setSecurityHeaders);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  app.register(registerHealthRoutes, services);
  app.register(registerTeamRoutes);
  app.register(registerFixtureRoutes, services);
  app.register(registerFixtureImportRoutes, services);
  return app;
};
