import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

export const waitUntil = async (checkCondition) => {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await checkCondition())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
};
