// The values are constant, so one static table replaces a per-request middleware chain.
export const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export const setSecurityHeaders = (request, reply, done) => {
  reply.headers(SECURITY_HEADERS);
  done();
};

export const disableCaching = (request, reply, done) => {
  reply.header('cache-control', 'no-store');
  done();
};
