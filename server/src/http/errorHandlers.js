import { HTTP_STATUS_BY_ERROR_CODE } from '@buzzerlog/common/errorCodes';
import { DatabaseUnavailableError } from '../database/DatabaseUnavailableError.js';
import { ApiError, createRevokedTokenError } from './ApiError.js';

const FOREIGN_KEY_VIOLATION_CODE = '23503';

const toApiError = (error, request) => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('UNAVAILABLE', 'the database is unavailable');
  }
  // Users and sessions are the only referenced rows that are ever deleted.
  if (error.code === FOREIGN_KEY_VIOLATION_CODE) {
    return createRevokedTokenError();
  }
  if (error.statusCode === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `body must be at most ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  // Fastify's own refusals: malformed JSON, an unsupported content type, a failed route schema.
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('VALIDATION_FAILED', error.message);
  }
  return new ApiError('INTERNAL_ERROR', 'internal server error');
};

const sendError = (reply, { code, message }) => {
  reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send({ error: { code, message } });
};

/** Returns an error handler that logs a server fault and calls `sendResponse(reply, apiError)`. */
export const createErrorHandler = (sendResponse) => (error, request, reply) => {
  const apiError = toApiError(error, request);
  if (HTTP_STATUS_BY_ERROR_CODE[apiError.code] >= 500) {
    request.log.error({ req: request, err: error }, 'request failed');
  }
  sendResponse(reply, apiError);
};

export const handleError = createErrorHandler(sendError);

// Fastify's default messages for the next two cases repeat the URL, which can contain a token.

export const handleNotFound = (request, reply) =>
  sendError(reply, { code: 'NOT_FOUND', message: 'route not found' });

export const handleMalformedUrl = (error, request, reply) =>
  sendError(reply, { code: 'VALIDATION_FAILED', message: 'URL is malformed' });
