import { findTextError, NICKNAME_RULE, normalizeText } from '@buzzerlog/common/text';
import { batchQuery } from '../../database/batchQuery.js';
import { ApiError, createRevokedTokenError } from '../../http/ApiError.js';
import { buildObjectSchema, UUID_SCHEMA } from '../../http/schemas.js';
import { lockUsers } from '../auth/accountQueries.js';
import { deleteUnusedInvites } from '../invite/inviteQueries.js';
import { deleteFriendship } from './friendshipQueries.js';
import { deleteProfile, selectRankingProfiles, upsertProfiles } from './profileQueries.js';
import { rankProfiles } from './rankProfiles.js';

const GAME_COUNT_SCHEMA = { type: 'integer', minimum: 0, maximum: 10_000 };
const PROFILE_SCHEMA = {
  body: buildObjectSchema({
    nickname: { type: 'string' },
    wins: GAME_COUNT_SCHEMA,
    losses: GAME_COUNT_SCHEMA,
  }),
};
const FRIEND_SCHEMA = { params: buildObjectSchema({ userId: UUID_SCHEMA }) };

const parseNickname = (nickname) => {
  const textError = findTextError(nickname, NICKNAME_RULE);
  if (textError) {
    const { minLength, maxLength } = NICKNAME_RULE;
    throw new ApiError(
      'VALIDATION_FAILED',
      `body/nickname must be ${minLength} to ${maxLength} visible characters (${textError})`,
    );
  }
  return normalizeText(nickname);
};

export const registerRankingRoutes = async (app, { database, requireUser }) => {
  const saveProfile = batchQuery((profiles) => upsertProfiles(database, profiles));
  const loadRankingProfiles = batchQuery((userIds) => selectRankingProfiles(database, userIds));

  app.addHook('onRequest', requireUser);

  app.put('/profile', { schema: PROFILE_SCHEMA }, async ({ userId, body }, reply) => {
    const { nickname, wins, losses } = body;
    const isStored = await saveProfile({ userId, nickname: parseNickname(nickname), wins, losses });
    if (!isStored) {
      throw createRevokedTokenError();
    }
    reply.code(204);
  });

  app.delete('/profile', async ({ userId }, reply) => {
    await database.runTransaction(async (transaction) => {
      await lockUsers(transaction, [userId]);
      await deleteProfile(transaction, userId);
      await deleteUnusedInvites(transaction, userId);
    });
    reply.code(204);
  });

  app.get('/ranking', async ({ userId }) => rankProfiles(await loadRankingProfiles(userId)));

  app.delete('/friends/:userId', { schema: FRIEND_SCHEMA }, async ({ userId, params }, reply) => {
    await deleteFriendship(database, userId, params.userId);
    reply.code(204);
  });
};
