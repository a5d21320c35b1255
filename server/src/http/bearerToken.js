import { createHash } from 'node:crypto';

/** Returns the token of the Authorization header, or an empty string. */
export const getBearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';

export const hashToken = (token) => createHash('sha256').update(token).digest();
