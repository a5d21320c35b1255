import { batchQuery } from '../../database/batchQuery.js';
import { renewSession, selectSessions } from './sessionQueries.js';

/** Returns a function from a token to the id of its user, or null. It renews a session daily. */
export const createTokenAuthenticator = (database) => {
  const selectSession = batchQuery((tokens) => selectSessions(database, tokens));

  return async (token) => {
    if (typeof token !== 'string' || token === '') {
      return null;
    }
    const { userId, needsRenewal } = await selectSession(token);
    if (needsRenewal) {
      await renewSession(database, token);
    }
    return userId;
  };
};
