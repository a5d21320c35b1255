import { hashToken } from '../../http/bearerToken.js';

const INVITE_LIFETIME = "interval '168 hours'";
// For this long after its expiry, a link is refused as used or expired instead of unknown.
const RETENTION_PERIOD = "interval '30 days'";

/** Returns the expiry time of the new invite. */
export const insertInvite = async (database, { token, senderId, fixtureId }) => {
  const { rows } = await database.query(
    `INSERT INTO invites (token_hash, sender_id, fixture_id, expires_at)
     VALUES ($1, $2, $3, now() + ${INVITE_LIFETIME})
     RETURNING expires_at`,
    [hashToken(token), senderId, fixtureId],
  );
  return rows[0].expires_at.toISOString();
};

export const selectInvite = async (database, token) => {
  const { rows } = await database.query(
    `SELECT sender_id AS "senderId", nickname AS "senderNickname", fixture_id AS "fixtureId",
       is_used AS "isUsed", expires_at <= now() AS "isExpired"
     FROM invites LEFT JOIN profiles ON user_id = sender_id
     WHERE token_hash = $1`,
    [hashToken(token)],
  );
  return rows[0] ?? null;
};

export const countInvitesOfLastDay = async (database, senderId) => {
  const { rowCount } = await database.query(
    "SELECT FROM invites WHERE sender_id = $1 AND created_at > now() - interval '24 hours'",
    [senderId],
  );
  return rowCount;
};

export const markInviteUsed = (database, token, userId) =>
  database.query('UPDATE invites SET is_used = true, used_by = $2 WHERE token_hash = $1', [
    hashToken(token),
    userId,
  ]);

export const deleteUnusedInvites = (database, senderId) =>
  database.query('DELETE FROM invites WHERE sender_id = $1 AND NOT is_used', [senderId]);

export const purgeInvites = (database) =>
  database.query(`DELETE FROM invites WHERE expires_at <= now() - ${RETENTION_PERIOD}`);
