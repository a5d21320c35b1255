/** A refusal that is sent to the client. `code` is a key of HTTP_STATUS_BY_ERROR_CODE. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

export const createRevokedTokenError = () =>
  new ApiError('UNAUTHORIZED', 'the bearer token was revoked during the request');
