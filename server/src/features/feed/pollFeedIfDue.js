import { ImportError } from '../fixtureImport/ImportError.js';
import { importFixtureContent } from '../fixtureImport/importFixtures.js';
import { calculatePollInterval } from './calculatePollInterval.js';
import { downloadFeed } from './downloadFeed.js';
import { claimPoll, recordPollSuccess, selectFeedState } from './feedQueries.js';

const DEFAULT_TIMEOUT_MS = 10_000;

/** Downloads and imports the feed, unless it is too early or another process is polling. */
export const pollFeedIfDue = async (
  database,
  { feedUrl, logger, timeoutMs = DEFAULT_TIMEOUT_MS },
) => {
  const intervalMs = calculatePollInterval(await selectFeedState(database));
  if (!(await claimPoll(database, intervalMs))) {
    return;
  }
  try {
    const content = await downloadFeed(feedUrl, AbortSignal.timeout(timeoutMs));
    await importFixtureContent(database, content, { postponeMissing: true, allowIncomplete: true });
    await recordPollSuccess(database);
  } catch (error) {
    const details = error instanceof ImportError ? { reason: error.message } : { err: error };
    logger.warn(details, 'feed was not imported');
  }
};
