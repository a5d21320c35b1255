// The lock keeps the deletion of one user from failing the statement for the others, and the fixed
// order prevents a deadlock.
const UPSERT_PROFILES_STATEMENT = {
  name: 'upsertProfiles',
  text: `
    INSERT INTO profiles (user_id, nickname, wins, losses)
    SELECT id, nickname, wins, losses
    FROM unnest($1::uuid[], $2::text[], $3::int[], $4::int[]) AS inputs (id, nickname, wins, losses)
    JOIN users USING (id)
    ORDER BY id FOR KEY SHARE OF users
    ON CONFLICT (user_id) DO UPDATE SET
      nickname = excluded.nickname, wins = excluded.wins, losses = excluded.losses,
      updated_at = now()
    RETURNING user_id AS "userId"`,
};

// With a join in place of the array, PostgreSQL scans a profiles table of 10,000 rows.
const SELECT_RANKING_PROFILES_STATEMENT = {
  name: 'selectRankingProfiles',
  text: `
    SELECT (
      SELECT json_agg(profile) FROM (
        SELECT user_id AS "userId", nickname, wins, losses
        FROM profiles
        WHERE EXISTS (SELECT FROM profiles WHERE user_id = viewer_id) AND user_id = ANY (ARRAY(
          SELECT viewer_id
          UNION ALL SELECT user_b FROM friendships WHERE user_a = viewer_id
          UNION ALL SELECT user_a FROM friendships WHERE user_b = viewer_id
        ))
      ) AS profile
    ) AS profiles
    FROM unnest($1::uuid[]) WITH ORDINALITY AS inputs (viewer_id, ordinal)
    ORDER BY ordinal`,
};

/** Returns for each of `profiles` whether its user exists. A user's last profile is stored. */
export const upsertProfiles = async (database, profiles) => {
  // ON CONFLICT cannot update a row twice.
  const lastProfiles = [...new Map(profiles.map((profile) => [profile.userId, profile])).values()];
  const columns = ['userId', 'nickname', 'wins', 'losses'].map((field) =>
    lastProfiles.map((profile) => profile[field]),
  );
  const { rows } = await database.query(UPSERT_PROFILES_STATEMENT, columns);
  const storedUserIds = new Set(rows.map(({ userId }) => userId));
  return profiles.map(({ userId }) => storedUserIds.has(userId));
};

export const deleteProfile = (database, userId) =>
  database.query('DELETE FROM profiles WHERE user_id = $1', [userId]);

export const hasProfile = async (database, userId) =>
  (await database.query('SELECT FROM profiles WHERE user_id = $1', [userId])).rowCount === 1;

/** Returns for each user their own profile and their friends', or none if they have no profile. */
export const selectRankingProfiles = async (database, userIds) => {
  const { rows } = await database.query(SELECT_RANKING_PROFILES_STATEMENT, [userIds]);
  return rows.map(({ profiles }) => profiles ?? []);
};
