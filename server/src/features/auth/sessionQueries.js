import { randomBytes } from 'node:crypto';
import { hashToken } from '../../http/bearerToken.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT = "interval '180 days'";

// A named statement is planned once for each connection.
const SELECT_SESSIONS_STATEMENT = {
  name: 'selectSessions',
  text: `
    SELECT user_id AS "userId", last_used_at < now() - interval '1 day' AS "needsRenewal"
    FROM unnest($1::bytea[]) WITH ORDINALITY AS tokens (hash, ordinal)
    LEFT JOIN sessions ON token_hash = hash AND last_used_at > now() - ${IDLE_TIMEOUT}
    ORDER BY ordinal`,
};

/** Returns `{ userId, needsRenewal }` for each of `tokens`. Both are null for an invalid token. */
export const selectSessions = async (database, tokens) =>
  (await database.query(SELECT_SESSIONS_STATEMENT, [tokens.map(hashToken)])).rows;

export const renewSession = (database, token) =>
  database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
    hashToken(token),
  ]);

/** Revokes the user's session, and returns the token of a new one. */
export const replaceSession = async (transaction, userId) => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await transaction.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await transaction.query('INSERT INTO sessions (user_id, token_hash) VALUES ($1, $2)', [
    userId,
    hashToken(token),
  ]);
  return token;
};

export const deleteSession = (database, token) =>
  database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);

export const purgeSessions = (database) =>
  database.query(`DELETE FROM sessions WHERE last_used_at <= now() - ${IDLE_TIMEOUT}`);
