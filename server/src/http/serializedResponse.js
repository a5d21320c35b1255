import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

// Matches `gzip` in Accept-Encoding unless its weight is zero.
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Serializes, compresses and hashes `value` once, for any number of negotiateResponse calls. */
export const serializeResponse = (value, extraHeaders = {}) => {
  const body = Buffer.from(JSON.stringify(value));
  const entityTag = `"${createHash('sha256').update(body).digest('base64url')}"`;
  return {
    body,
    gzipBody: gzipSync(body),
    entityTag,
    // The ETag is weak because both encodings share it.
    headers: {
      etag: `W/${entityTag}`,
      'cache-control': 'no-cache',
      vary: 'Accept-Encoding',
      ...extraHeaders,
    },
  };
};

/** Sets the status and headers of `reply`, and returns the payload for the handler to return. */
export const negotiateResponse = (request, reply, { body, gzipBody, entityTag, headers }) => {
  reply.headers(headers);
  if (request.headers['if-none-match']?.includes(entityTag)) {
    reply.code(304);
    return undefined;
  }
  reply.type('application/json; charset=utf-8');
  if (ACCEPTS_GZIP_PATTERN.test(request.headers['accept-encoding'] ?? '')) {
    reply.header('content-encoding', 'gzip');
    return gzipBody;
  }
  return body;
};
