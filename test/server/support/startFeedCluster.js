import { spawnTestServer } from './spawnTestServer.js';
import { startFeedServer } from './startFeedServer.js';
import { waitUntil } from './waitUntil.js';

/**
 * Starts a loopback feed and two backend processes. Only the first polls the feed; `server` is the
 * second, for clients. `serveFeed(body)` makes a poll due and resolves when it has been imported.
 */
export const startFeedCluster = async (context, { database, databaseUrl }) => {
  const feed = await startFeedServer(context);
  const hasPollSucceeded = async () => {
    const { rowCount } = await database.query(
      'SELECT FROM feed_state WHERE isfinite(polled_at) AND failure_count = 0',
    );
    return rowCount === 1;
  };
  const serveFeed = async (body) => {
    feed.setResponse(body);
    await database.query("UPDATE feed_state SET polled_at = '-infinity'");
    await waitUntil(hasPollSucceeded);
    await database.query("UPDATE feed_state SET polled_at = 'infinity'");
  };

  // No poll is due except those of serveFeed, however slowly the test runs.
  await database.query("UPDATE feed_state SET polled_at = 'infinity'");
  const [, server] = await Promise.all([
    spawnTestServer(context, databaseUrl, { FIXTURE_FEED_URL: feed.url }),
    spawnTestServer(context, databaseUrl),
  ]);
  return { server, serveFeed };
};
