import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from './ApiError.js';

// A whole arena shares a few carrier IP addresses.
const MAX_REQUESTS_PER_MINUTE = 1200;
const MAX_TRACKED_CLIENT_COUNT = 100_000;

/** Limits the routes that are added to `app` afterwards: by user, or else by IP address. */
export const registerRateLimit = (app) =>
  app.register(fastifyRateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    cache: MAX_TRACKED_CLIENT_COUNT,
    keyGenerator: (request) => request.userId ?? normalizeIP(request.ip),
    errorResponseBuilder: (request, { after }) =>
      new ApiError('RATE_LIMITED', `request limit exceeded, retry in ${after}`),
  });
