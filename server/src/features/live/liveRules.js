import { HOUR_MS } from '@buzzerlog/common/kstDate';

const RESULT_WINDOW_MS = 12 * HOUR_MS;

export const isWatchable = (status) => status === 'scheduled' || status === 'live';

// A "change" is an import's `{ fixture, previousStatus }`.

export const isWatchEnd = ({ fixture, previousStatus }) =>
  isWatchable(previousStatus) && !isWatchable(fixture.status);

export const isRecentResult = ({ fixture, previousStatus }, now) =>
  fixture.status === 'final' &&
  previousStatus !== 'final' &&
  Math.abs(now - Date.parse(fixture.tipoff)) <= RESULT_WINDOW_MS;
