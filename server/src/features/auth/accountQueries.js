import { deleteSignInHistory, lockEmail } from './signInCodeQueries.js';

/** Returns the id of the user with `email`, who is created if absent. */
export const upsertUser = async (database, email) => {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await database.query(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email],
  );
  return rows[0].id;
};

/** Locks the users until `transaction` ends. The fixed order prevents a deadlock. */
export const lockUsers = (transaction, userIds) =>
  transaction.query('SELECT FROM users WHERE id = ANY ($1) ORDER BY id FOR NO KEY UPDATE', [
    userIds,
  ]);

/** Returns `{ userId, email, profile }`, or null if the user does not exist. */
export const selectAccount = async (database, userId) => {
  const { rows } = await database.query(
    `SELECT id AS "userId", email, (
       SELECT json_build_object('nickname', nickname, 'wins', wins, 'losses', losses)
       FROM profiles WHERE user_id = id
     ) AS profile
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0] ?? null;
};

/** Deletes the rows with the user's address. Those with the user's id follow by cascade. */
export const deleteAccount = (database, userId) =>
  database.runTransaction(async (transaction) => {
    const account = await selectAccount(transaction, userId);
    if (account) {
      await lockEmail(transaction, account.email);
      await deleteSignInHistory(transaction, account.email);
      await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
    }
  });
