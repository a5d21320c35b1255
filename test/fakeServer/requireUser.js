import { buildErrorResponse } from './buildErrorResponse.js';

/** Wraps a route so that it refuses a request without a current token. */
export const requireUser = (handleRoute) => (request) =>
  request.user ? handleRoute(request) : buildErrorResponse('UNAUTHORIZED', 'token is not valid');
