import { publishEvent } from './liveEvents.js';
import { isRecentResult, isWatchEnd } from './liveRules.js';

const claimAnnouncement = async (transaction, fixtureId) => {
  const { rowCount } = await transaction.query(
    'INSERT INTO announced_results VALUES ($1) ON CONFLICT DO NOTHING',
    [fixtureId],
  );
  return rowCount === 1;
};

/** Publishes the events of an import in its `transaction`, whichever process runs it. */
export const publishFixtureChanges = async (transaction, changes, now) => {
  for (const change of changes) {
    const { fixture } = change;
    if (isWatchEnd(change)) {
      await transaction.query('DELETE FROM live_watches WHERE fixture_id = $1', [fixture.id]);
    }
    if (fixture.status === 'live' || isWatchEnd(change)) {
      await publishEvent(transaction, { type: 'scoreUpdated', fixture });
    }
    if (isRecentResult(change, now) && (await claimAnnouncement(transaction, fixture.id))) {
      await publishEvent(transaction, { type: 'fixtureEnded', fixture });
    }
  }
};
