import { createHash, timingSafeEqual } from 'node:crypto';
import { ApiError } from './ApiError.js';

// timingSafeEqual needs inputs of equal length.
const hashToken = (token) => createHash('sha256').update(token).digest();

const getBearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';

/** Returns an `onRequest` hook, so that a request is refused before its body is read. */
export const createAdminAuthorizationHook = (adminToken) => {
  const expectedHash = hashToken(adminToken);
  return async (request) => {
    if (!timingSafeEqual(hashToken(getBearerToken(request)), expectedHash)) {
      throw new ApiError('UNAUTHORIZED', 'a valid admin bearer token is required');
    }
  };
};
