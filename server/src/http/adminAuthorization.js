import { timingSafeEqual } from 'node:crypto';
import { ApiError } from './ApiError.js';
import { getBearerToken, hashToken } from './bearerToken.js';

/** Returns an `onRequest` hook, so that a request is refused before its body is read. */
export const createAdminAuthorizationHook = (adminToken) => {
  // timingSafeEqual needs inputs of equal length.
  const expectedHash = hashToken(adminToken);
  return async (request) => {
    if (!timingSafeEqual(hashToken(getBearerToken(request)), expectedHash)) {
      throw new ApiError('UNAUTHORIZED', 'a valid admin bearer token is required');
    }
  };
};
