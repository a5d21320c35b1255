import { HOUR_MS, MINUTE_MS } from '@buzzerlog/common/kstDate';

export const STALE_AFTER_MS = 10 * MINUTE_MS;
const FIRST_SCORE_TIMEOUT_MS = 30 * MINUTE_MS;
const SILENCE_TIMEOUT_MS = 3 * HOUR_MS;

export const isLive = (fixture) => fixture.status === 'live';

export const hasEnded = (fixture) => fixture.status === 'final' || fixture.status === 'postponed';

/** The timestamp of the source's last report of `fixture`, or of its tip-off before the first. */
export const getLastReportTimestamp = (fixture) => Date.parse(fixture.reportedAt ?? fixture.tipoff);

const getSilenceMs = (fixture, now) => now - getLastReportTimestamp(fixture);

export const isStale = (fixture, now) => getSilenceMs(fixture, now) >= STALE_AFTER_MS;

export const hasStarted = (fixture, now) => isLive(fixture) || Date.parse(fixture.tipoff) <= now;

/** Whether the source has stopped reporting the game without ever sending its result. */
export const hasTimedOut = (fixture, now) => getSilenceMs(fixture, now) >= SILENCE_TIMEOUT_MS;

/** A locked phone cannot start the score later, so it is shown from tip-off, before any report. */
export const isShownWhileLocked = (fixture, now) =>
  isLive(fixture) || getSilenceMs(fixture, now) < FIRST_SCORE_TIMEOUT_MS;
