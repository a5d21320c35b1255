// A transaction that changes a user's invites first locks that user, so its checks stay true.

import { randomBytes } from 'node:crypto';
import { ApiError } from '../../http/ApiError.js';
import { lockUsers } from '../auth/accountQueries.js';
import { selectFixture } from '../fixture/fixtureQueries.js';
import { hasFriendship, insertFriendship } from '../ranking/friendshipQueries.js';
import { hasProfile } from '../ranking/profileQueries.js';
import {
  countInvitesOfLastDay,
  insertInvite,
  markInviteUsed,
  selectInvite,
} from './inviteQueries.js';

const TOKEN_BYTE_COUNT = 16;
const MAX_INVITES_PER_DAY = 200;

export const buildInviteUrl = (publicUrl, token) => `${publicUrl}/invite/${token}`;

const assertHasProfile = async (database, userId) => {
  if (!(await hasProfile(database, userId))) {
    throw new ApiError('PROFILE_REQUIRED', 'the user has no profile');
  }
};

// The order of the checks is part of the API. `userId` is null for an unknown user.
const loadOpenInvite = async (database, { token, userId }) => {
  const invite = await selectInvite(database, token);
  if (!invite) {
    throw new ApiError('INVITE_NOT_FOUND', 'the invite does not exist');
  }
  if (invite.senderId === userId) {
    throw new ApiError('INVITE_OWN', 'the user is the sender of the invite');
  }
  if (invite.isUsed) {
    throw new ApiError('INVITE_USED', 'the invite has been used');
  }
  if (invite.isExpired) {
    throw new ApiError('INVITE_EXPIRED', 'the invite has expired');
  }
  if (userId !== null && (await hasFriendship(database, userId, invite.senderId))) {
    throw new ApiError('ALREADY_FRIENDS', 'the user is already a friend of the sender');
  }
  return invite;
};

/** Returns `{ token, expiresAt }`. `fixtureId` is null for an invite without a game. */
export const createInvite = (database, { senderId, fixtureId }) =>
  database.runTransaction(async (transaction) => {
    await lockUsers(transaction, [senderId]);
    await assertHasProfile(transaction, senderId);
    if (fixtureId !== null && !(await selectFixture(transaction, fixtureId))) {
      throw new ApiError('NOT_FOUND', 'fixtureId is not the id of a fixture');
    }
    if ((await countInvitesOfLastDay(transaction, senderId)) >= MAX_INVITES_PER_DAY) {
      throw new ApiError('RATE_LIMITED', `the limit is ${MAX_INVITES_PER_DAY} invites a day`);
    }
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    return { token, expiresAt: await insertInvite(transaction, { token, senderId, fixtureId }) };
  });

/** Returns `{ senderNickname, fixture }` without consuming the invite. */
export const readInvite = async (database, { token, userId }) => {
  const { senderNickname, fixtureId } = await loadOpenInvite(database, { token, userId });
  return { senderNickname, fixture: fixtureId && (await selectFixture(database, fixtureId)) };
};

export const acceptInvite = (database, { token, userId }) =>
  database.runTransaction(async (transaction) => {
    const { senderId } = await loadOpenInvite(transaction, { token, userId });
    await lockUsers(transaction, [senderId, userId]);
    // Another transaction may have used or revoked the invite before the lock was granted.
    await loadOpenInvite(transaction, { token, userId });
    await assertHasProfile(transaction, userId);
    await insertFriendship(transaction, senderId, userId);
    await markInviteUsed(transaction, token, userId);
  });
