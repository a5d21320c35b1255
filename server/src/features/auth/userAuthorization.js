import { ApiError } from '../../http/ApiError.js';
import { getBearerToken } from '../../http/bearerToken.js';

/**
 * Returns two `onRequest` hooks that set `request.userId`. Without a valid token, `identifyUser`
 * sets it to null and `requireUser` refuses the request.
 */
export const createUserHooks = (authenticateToken) => {
  const identifyUser = async (request) => {
    request.userId = await authenticateToken(getBearerToken(request));
  };

  const requireUser = async (request) => {
    await identifyUser(request);
    if (request.userId === null) {
      throw new ApiError('UNAUTHORIZED', 'a valid bearer token is required');
    }
  };

  return { identifyUser, requireUser };
};
