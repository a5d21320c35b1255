import { randomBytes } from 'node:crypto';
import { hashToken } from '../../http/bearerToken.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT = "interval '180 days'";

// A named statement is planned once for each connection.
const SELECT_SESSION_STATEMENT = {
  name: 'selectSession',
  text: `
    SELECT user_id AS "userId", last_used_at < now() - interval '1 day' AS "needsRenewal"
    FROM sessions
    WHERE token_hash = $1 AND last_used_at > now() - ${IDLE_TIMEOUT}`,
};

/** Returns the id of the user whom `token` signs in, or null. Renews the session once a day. */
export const authenticateToken = async (database, token) => {
  if (typeof token !== 'string' || token === '') {
    return null;
  }
  const tokenHash = hashToken(token);
  const { rows } = await database.query(SELECT_SESSION_STATEMENT, [tokenHash]);
  if (rows[0]?.needsRenewal) {
    await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
      tokenHash,
    ]);
  }
  return rows[0]?.userId ?? null;
};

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
