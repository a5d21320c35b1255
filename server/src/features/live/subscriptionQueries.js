// A user's "subscription" is the watched fixture and the device registration.

export const upsertDevice = (database, userId, { pushToken, platform, liveActivityToken }) =>
  database.query(
    `INSERT INTO device_registrations (user_id, push_token, platform, live_activity_token)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET push_token = $2, platform = $3, live_activity_token = $4`,
    [userId, pushToken, platform, liveActivityToken],
  );

export const deleteDevice = (database, userId) =>
  database.query('DELETE FROM device_registrations WHERE user_id = $1', [userId]);

export const upsertWatch = (database, userId, fixtureId) =>
  database.query(
    `INSERT INTO live_watches (user_id, fixture_id) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET fixture_id = $2`,
    [userId, fixtureId],
  );

export const deleteWatch = (database, userId) =>
  database.query('DELETE FROM live_watches WHERE user_id = $1', [userId]);

/** Maps each hexadecimal token hash that still has a session to `{ fixtureId, hasDevice }`. */
export const selectSubscriptions = async (database, tokenHashes) => {
  const { rows } = await database.query(
    `SELECT hex_hash AS "tokenHash", fixture_id AS "fixtureId", platform IS NOT NULL AS "hasDevice"
     FROM unnest($1::text[]) AS hex_hash
     JOIN sessions ON token_hash = decode(hex_hash, 'hex')
     LEFT JOIN live_watches USING (user_id)
     LEFT JOIN device_registrations USING (user_id)`,
    [tokenHashes],
  );
  return new Map(rows.map(({ tokenHash, ...subscription }) => [tokenHash, subscription]));
};
