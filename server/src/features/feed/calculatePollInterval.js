import { HOUR_MS, MINUTE_MS } from '@buzzerlog/common/kstDate';

const GAME_INTERVAL_MS = 15_000;
// Several retries fit in the 10 minutes after which the app shows a score as stale.
const MAX_GAME_BACKOFF_MS = 2 * MINUTE_MS;

/** Returns the milliseconds between the start of the last poll and the start of the next. */
export const calculatePollInterval = ({ isGameTime, failureCount }) => {
  if (failureCount === 0) {
    return isGameTime ? GAME_INTERVAL_MS : HOUR_MS;
  }
  return Math.min(GAME_INTERVAL_MS * 2 ** failureCount, isGameTime ? MAX_GAME_BACKOFF_MS : HOUR_MS);
};
