import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { SECURITY_HEADERS } from './securityHeaders.js';

// Matches `gzip` in Accept-Encoding unless its weight is zero.
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

const buildJsonVariant = (body, headers) => ({
  status: 200,
  headers: {
    ...headers,
    'content-type': 'application/json; charset=utf-8',
    'content-length': String(body.length),
  },
  body,
});

/** Serializes, compresses and hashes `value` once, for any number of requests. */
export const serializeResponse = (value, extraHeaders = {}) => {
  const body = Buffer.from(JSON.stringify(value));
  const entityTag = `"${createHash('sha256').update(body).digest('base64url')}"`;
  const headers = {
    ...SECURITY_HEADERS,
    // The ETag is weak because both encodings share it.
    etag: `W/${entityTag}`,
    'cache-control': 'no-cache',
    vary: 'Accept-Encoding',
    ...extraHeaders,
  };
  return {
    entityTag,
    notModified: { status: 304, headers },
    identity: buildJsonVariant(body, headers),
    gzip: buildJsonVariant(gzipSync(body), { ...headers, 'content-encoding': 'gzip' }),
  };
};

/** Returns the `{ status, headers, body }` that answers a request with `requestHeaders`. */
export const selectVariant = (response, requestHeaders) => {
  if (requestHeaders['if-none-match']?.includes(response.entityTag)) {
    return response.notModified;
  }
  const acceptsGzip = ACCEPTS_GZIP_PATTERN.test(requestHeaders['accept-encoding'] ?? '');
  return acceptsGzip ? response.gzip : response.identity;
};

export const sendSerializedResponse = (reply, response) => {
  const { status, headers, body } = selectVariant(response, reply.request.headers);
  return reply.code(status).headers(headers).send(body);
};
