import { buildObjectSchema, FIXTURE_ID_SCHEMA } from '../../http/schemas.js';
import { acceptInvite, buildInviteUrl, createInvite, readInvite } from './invites.js';

const INVITE_SCHEMA = {
  body: {
    ...buildObjectSchema({}, { fixtureId: { ...FIXTURE_ID_SCHEMA, nullable: true } }),
    nullable: true,
  },
};

export const registerInviteRoutes = async (app, services) => {
  const { config, database, identifyUser, requireUser } = services;

  app.post(
    '/invites',
    { onRequest: requireUser, schema: INVITE_SCHEMA },
    async (request, reply) => {
      const { token, expiresAt } = await createInvite(database, {
        senderId: request.userId,
        fixtureId: request.body?.fixtureId ?? null,
      });
      reply.code(201);
      return { token, url: buildInviteUrl(config.publicUrl, token), expiresAt };
    },
  );

  app.get('/invites/:token', { onRequest: identifyUser }, async ({ params, userId }) =>
    readInvite(database, { token: params.token, userId }),
  );

  app.post('/invites/:token/accept', { onRequest: requireUser }, async (request, reply) => {
    await acceptInvite(database, { token: request.params.token, userId: request.userId });
    reply.code(204);
  });
};
