const UPSERT_PROFILE_STATEMENT = {
  name: 'upsertProfile',
  text: `
    INSERT INTO profiles (user_id, nickname, wins, losses) VALUES ($1, $2, $3, $4)
    ON CONFLICT (user_id) DO UPDATE SET nickname = $2, wins = $3, losses = $4, updated_at = now()`,
};

// With OR in place of UNION ALL, PostgreSQL scans the whole profiles table.
const SELECT_RANKING_PROFILES_STATEMENT = {
  name: 'selectRankingProfiles',
  text: `
    SELECT user_id AS "userId", nickname, wins, losses
    FROM (
      SELECT $1::uuid AS user_id
      UNION ALL SELECT user_b FROM friendships WHERE user_a = $1
      UNION ALL SELECT user_a FROM friendships WHERE user_b = $1
    ) AS members
    JOIN profiles USING (user_id)
    WHERE EXISTS (SELECT FROM profiles WHERE user_id = $1)`,
};

export const upsertProfile = (database, { userId, nickname, wins, losses }) =>
  database.query(UPSERT_PROFILE_STATEMENT, [userId, nickname, wins, losses]);

export const deleteProfile = (database, userId) =>
  database.query('DELETE FROM profiles WHERE user_id = $1', [userId]);

export const hasProfile = async (database, userId) =>
  (await database.query('SELECT FROM profiles WHERE user_id = $1', [userId])).rowCount === 1;

/** Returns the profiles of the user and the user's friends, or none if the user has no profile. */
export const selectRankingProfiles = async (database, userId) =>
  (await database.query(SELECT_RANKING_PROFILES_STATEMENT, [userId])).rows;
