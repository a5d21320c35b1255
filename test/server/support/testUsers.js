import { randomUUID } from 'node:crypto';
import { upsertUser } from '../../../server/src/features/auth/accountQueries.js';
import { replaceSession } from '../../../server/src/features/auth/sessionQueries.js';
import { upsertProfiles } from '../../../server/src/features/ranking/profileQueries.js';
import { sendRequest } from './sendRequest.js';

export const requestCode = (server, email, language) =>
  sendRequest(server, 'POST /auth/request', { body: { email, language } });

export const verifyCode = (server, email, code) =>
  sendRequest(server, 'POST /auth/verify', { body: { email, code } });

/** Signs in through HTTP and SMTP, and returns `{ token, userId }`. */
export const signInUser = async (server, email) => {
  await requestCode(server, email);
  return (await verifyCode(server, email, server.getLastCode(email))).body;
};

/** Inserts a signed-in user without a profile, and returns `{ token, userId }`. */
export const createUser = async (database) => {
  const userId = await upsertUser(database, `${randomUUID()}@example.com`);
  return { token: await replaceSession(database, userId), userId };
};

export const createRankedUser = async (database, profile = {}) => {
  const user = await createUser(database);
  await upsertProfiles(database, [{ ...user, nickname: 'Mina', wins: 3, losses: 2, ...profile }]);
  return user;
};

/** Returns the token of a new invite from `sender`. */
export const createInviteToken = async (server, sender, fixtureId) =>
  (await sendRequest(server, 'POST /invites', { user: sender, body: { fixtureId } })).body.token;

export const deleteAccounts = (database) =>
  database.query('DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM sign_in_failures');

export const getRankingNicknames = async (server, user) =>
  (await sendRequest(server, 'GET /ranking', { user })).body.map(({ nickname }) => nickname);
