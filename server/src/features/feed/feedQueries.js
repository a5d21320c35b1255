// The 6-hour bounds end frequent polling for a game that the source has stopped reporting.
const SELECT_FEED_STATE_STATEMENT = `
  SELECT failure_count AS "failureCount", EXISTS (
    SELECT FROM fixtures
    WHERE (status = 'live' AND reported_at > now() - interval '6 hours')
      OR (status = 'scheduled'
        AND tipoff BETWEEN now() - interval '6 hours' AND now() + interval '15 minutes')
  ) AS "isGameTime"
  FROM feed_state`;

export const selectFeedState = async (database) =>
  (await database.query(SELECT_FEED_STATE_STATEMENT)).rows[0];

/**
 * Returns true to one caller, if the last poll began at least `intervalMs` ago. A poll counts as
 * failed until it succeeds, so the backoff keeps other processes out while it runs.
 */
export const claimPoll = async (database, intervalMs) => {
  const { rowCount } = await database.query(
    `UPDATE feed_state SET polled_at = now(), failure_count = failure_count + 1
     WHERE polled_at <= now() - $1 * interval '1 millisecond'`,
    [intervalMs],
  );
  return rowCount === 1;
};

export const recordPollSuccess = (database) =>
  database.query('UPDATE feed_state SET failure_count = 0');
