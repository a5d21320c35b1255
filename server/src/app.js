import { HOUR_MS } from '@buzzerlog/common/kstDate';
import Fastify, { LogController } from 'fastify';
import { connectDatabase } from './database/connectDatabase.js';
import { registerAppLinkRoutes } from './features/appLink/appLinkRoutes.js';
import { registerAuthRoutes } from './features/auth/authRoutes.js';
import { createMailer } from './features/auth/createMailer.js';
import { createTokenAuthenticator } from './features/auth/createTokenAuthenticator.js';
import { createUserHooks } from './features/auth/userAuthorization.js';
import { pollFeedIfDue } from './features/feed/pollFeedIfDue.js';
import { createFixtureCache } from './features/fixture/fixtureCache.js';
import { registerFixtureRoutes } from './features/fixture/fixtureRoutes.js';
import { registerFixtureImportRoutes } from './features/fixtureImport/fixtureImportRoutes.js';
import { registerHealthRoutes } from './features/health/healthRoutes.js';
import { registerInviteRoutes } from './features/invite/inviteRoutes.js';
import { registerInvitePageRoutes } from './features/invitePage/invitePageRoutes.js';
import { registerStaticRoutes } from './features/invitePage/staticRoutes.js';
import { attachSocketServer } from './features/live/attachSocketServer.js';
import { registerLiveRoutes } from './features/live/liveRoutes.js';
import { purgeExpiredRows } from './features/purge/purgeExpiredRows.js';
import { registerRankingRoutes } from './features/ranking/rankingRoutes.js';
import { findTeamsResponse, registerTeamRoutes } from './features/team/teamRoutes.js';
import { registerUsageRoutes } from './features/usage/usageRoutes.js';
import { allowEmptyJsonBody } from './http/allowEmptyJsonBody.js';
import { createServerFactory } from './http/createServerFactory.js';
import { handleError, handleMalformedUrl, handleNotFound } from './http/errorHandlers.js';
import { LOG_SERIALIZERS } from './http/logSerializers.js';
import { registerRateLimit } from './http/rateLimit.js';
import { disableCaching, setSecurityHeaders } from './http/securityHeaders.js';
import { schedulePeriodicTask } from './schedulePeriodicTask.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const FEED_CHECK_INTERVAL_MS = 1000;

// The rate limit covers only these routes: it would cost as much as serving a cached fixture list.
const registerUncachedRoutes = async (app, services) => {
  app.decorateRequest('userId', null);
  app.addHook('onRequest', disableCaching);
  await registerRateLimit(app);

  app.register(registerAuthRoutes, services);
  app.register(registerRankingRoutes, services);
  app.register(registerInviteRoutes, services);
  app.register(registerInvitePageRoutes, services);
  app.register(registerLiveRoutes, services);
  app.register(registerUsageRoutes, services);
};

const scheduleBackgroundTasks = (app, { config, database }) => {
  schedulePeriodicTask(app, {
    name: 'purge',
    intervalMs: HOUR_MS,
    runTask: () => purgeExpiredRows(database),
  });
  if (config.fixtureFeedUrl) {
    schedulePeriodicTask(app, {
      name: 'feed check',
      intervalMs: FEED_CHECK_INTERVAL_MS,
      runTask: () => pollFeedIfDue(database, { feedUrl: config.fixtureFeedUrl, logger: app.log }),
    });
  }
};

/** Builds the Fastify application. It owns its services and closes them in `app.close()`. */
export const buildApp = (config, { logStream } = {}) => {
  const app = Fastify({
    serverFactory: createServerFactory(
      (url) => services.fixtureCache.findResponse(url) ?? findTeamsResponse(url),
    ),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies ?? false,
    ajv: { customOptions: { coerceTypes: false } },
    frameworkErrors: handleMalformedUrl,
    logger: { level: config.logLevel, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    // Only failures are logged, one line each, so requests need no logger of their own.
    childLoggerFactory: (logger) => logger,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
  });

  const database = connectDatabase(config.databaseUrl, { logger: app.log });
  const authenticateToken = createTokenAuthenticator(database);
  const services = {
    config,
    database,
    fixtureCache: createFixtureCache(database),
    mailer: createMailer(config),
    authenticateToken,
    ...createUserHooks(authenticateToken),
  };
  app.addHook('onClose', () => database.close());

  allowEmptyJsonBody(app);
  app.addHook('onRequest', setSecurityHeaders);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  app.register(registerHealthRoutes, services);
  app.register(registerTeamRoutes);
  app.register(registerFixtureRoutes, services);
  app.register(registerFixtureImportRoutes, services);
  app.register(registerAppLinkRoutes, services);
  app.register(registerStaticRoutes);
  app.register(registerUncachedRoutes, services);

  attachSocketServer(app, services);
  scheduleBackgroundTasks(app, services);
  return app;
};
