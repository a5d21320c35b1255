// A friendship is stored once, with the lesser user id first.
const SORTED_PAIR = '(least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid))';

export const hasFriendship = async (database, userId, friendId) => {
  const { rowCount } = await database.query(
    `SELECT FROM friendships WHERE (user_a, user_b) = ${SORTED_PAIR}`,
    [userId, friendId],
  );
  return rowCount === 1;
};

export const insertFriendship = (database, userId, friendId) =>
  database.query(`INSERT INTO friendships (user_a, user_b) VALUES ${SORTED_PAIR}`, [
    userId,
    friendId,
  ]);

export const deleteFriendship = (database, userId, friendId) =>
  database.query(`DELETE FROM friendships WHERE (user_a, user_b) = ${SORTED_PAIR}`, [
    userId,
    friendId,
  ]);
