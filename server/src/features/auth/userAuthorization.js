import { ApiError } from '../../http/ApiError.js';
import { getBearerToken } from '../../http/bearerToken.js';
import { authenticateToken } from './sessionQueries.js';

/** Returns an `onRequest` hook that sets `request.userId` or refuses the request. */
export const createUserAuthorizationHook = (database) => async (request) => {
  request.userId = await authenticateToken(database, getBearerToken(request));
  if (request.userId === null) {
    throw new ApiError('UNAUTHORIZED', 'a valid bearer token is required');
  }
};
