import { ApiError } from '../../http/ApiError.js';
import { buildObjectSchema, FIXTURE_ID_SCHEMA } from '../../http/schemas.js';
import { selectFixtureForShare } from '../fixture/fixtureQueries.js';
import { publishEvent } from './liveEvents.js';
import { isWatchable } from './liveRules.js';
import { deleteDevice, deleteWatch, upsertDevice, upsertWatch } from './subscriptionQueries.js';

const DEVICE_TOKEN_SCHEMA = { type: 'string', pattern: '^[!-~]{1,512}$' };
const DEVICE_SCHEMA = {
  body: buildObjectSchema(
    { pushToken: DEVICE_TOKEN_SCHEMA, platform: { enum: ['ios', 'android'] } },
    { liveActivityToken: { ...DEVICE_TOKEN_SCHEMA, nullable: true } },
  ),
};
const WATCH_SCHEMA = { body: buildObjectSchema({ fixtureId: FIXTURE_ID_SCHEMA }) };

export const registerLiveRoutes = async (app, { database, requireUser }) => {
  app.addHook('onRequest', requireUser);

  app.post('/devices', { schema: DEVICE_SCHEMA }, async ({ userId, body }, reply) => {
    await database.runTransaction(async (transaction) => {
      await upsertDevice(transaction, userId, body);
      await publishEvent(transaction, { type: 'deviceChanged', userId, hasDevice: true });
    });
    reply.code(204);
  });

  app.delete('/devices', async ({ userId }, reply) => {
    await database.runTransaction(async (transaction) => {
      await deleteDevice(transaction, userId);
      await publishEvent(transaction, { type: 'deviceChanged', userId, hasDevice: false });
    });
    reply.code(204);
  });

  app.post('/live-watch', { schema: WATCH_SCHEMA }, async ({ userId, body }, reply) => {
    await database.runTransaction(async (transaction) => {
      // With the lock, an import either precedes this read or reaches the new watcher.
      const fixture = await selectFixtureForShare(transaction, body.fixtureId);
      if (!fixture) {
        throw new ApiError('NOT_FOUND', 'fixtureId is not the id of a fixture');
      }
      if (isWatchable(fixture.status)) {
        await upsertWatch(transaction, userId, fixture.id);
      } else {
        await deleteWatch(transaction, userId);
      }
      await publishEvent(transaction, { type: 'watchChanged', userId, fixture });
    });
    reply.code(204);
  });

  app.delete('/live-watch', async ({ userId }, reply) => {
    await database.runTransaction(async (transaction) => {
      await deleteWatch(transaction, userId);
      await publishEvent(transaction, { type: 'watchChanged', userId, fixture: null });
    });
    reply.code(204);
  });
};
