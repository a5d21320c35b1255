import { ApiError } from './ApiError';

/** Returns the user's message for a thunk's `error`: an ApiError, or else a failed storage write. */
export const describeError = (error, t) =>
  error instanceof ApiError
    ? t([`apiError.${error.code}`, 'apiError.UNAVAILABLE'])
    : t('storage.writeFailed');
