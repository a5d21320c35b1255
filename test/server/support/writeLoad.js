import { selectInvite } from '../../../server/src/features/invite/inviteQueries.js';
import { sendRequest } from './sendRequest.js';
import { createRankedUser } from './testUsers.js';
import { waitUntil } from './waitUntil.js';

// More clients than a backend has database connections.
const CLIENT_COUNT = 16;
// A client then continues as a new user, to stay under the daily invite limit.
const WRITES_PER_USER = 100;
const APP_TIMEOUT_MS = 8000;

/** Like sendRequest with the app's timeout. Without a response, `outcome` names the cause. */
export const sendAppRequest = (server, route, options) =>
  sendRequest(server, route, { ...options, signal: AbortSignal.timeout(APP_TIMEOUT_MS) }).catch(
    ({ name }) => ({ outcome: name === 'TimeoutError' ? 'timeout' : 'network error' }),
  );

export const listDistinctOutcomes = (responses) =>
  [...new Set(responses.map(({ outcome }) => outcome))].sort();

/**
 * Runs clients that create invites on `servers` in turn, until writes have succeeded before and
 * after the optional `applyFault(hasOutcome)`. Returns `{ responses, users }`.
 */
export const runWithWriteLoad = async ({ database, servers }, applyFault) => {
  const responses = [];
  const users = [];
  let isRunning = true;

  const runClient = async () => {
    while (isRunning) {
      const user = await createRankedUser(database);
      users.push(user);
      for (let index = 0; isRunning && index < WRITES_PER_USER; index += 1) {
        const server = servers[index % servers.length];
        responses.push(await sendAppRequest(server, 'POST /invites', { user }));
      }
    }
  };

  const countWrites = () => responses.filter(({ outcome }) => outcome === '201').length;
  const waitForNewWrites = () => {
    // Up to CLIENT_COUNT of them were already in progress.
    const expectedCount = countWrites() + 2 * CLIENT_COUNT;
    return waitUntil(() => countWrites() >= expectedCount);
  };

  const clients = Array.from({ length: CLIENT_COUNT }, runClient);
  try {
    await waitForNewWrites();
    await applyFault?.((outcome) => listDistinctOutcomes(responses).includes(outcome));
    await waitForNewWrites();
  } finally {
    isRunning = false;
    await Promise.all(clients);
  }
  return { responses, users };
};

/** Returns the acknowledged `responses` whose invite is not in the database. */
export const findLostWrites = async (database, responses) => {
  const lostWrites = [];
  for (const response of responses.filter(({ outcome }) => outcome === '201')) {
    if (!(await selectInvite(database, response.body.token))) {
      lostWrites.push(response);
    }
  }
  return lostWrites;
};
