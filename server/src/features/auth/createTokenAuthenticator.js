import DataLoader from 'dataloader';
import { renewSession, selectSessions } from './sessionQueries.js';

/**
 * Returns a function from a token to the id of the user whom it signs in, or null.
 *
 * The calls of one event loop iteration share a query. It starts after those calls and its result
 * is not cached, so a revoked token fails at once on every process.
 */
export const createTokenAuthenticator = (database) => {
  const sessionLoader = new DataLoader((tokens) => selectSessions(database, tokens), {
    batchScheduleFn: setImmediate,
    cache: false,
  });

  return async (token) => {
    if (typeof token !== 'string' || token === '') {
      return null;
    }
    const { userId, needsRenewal } = await sessionLoader.load(token);
    if (needsRenewal) {
      await renewSession(database, token);
    }
    return userId;
  };
};
