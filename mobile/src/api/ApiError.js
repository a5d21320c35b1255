/** The code for a request with no valid answer: offline, a timeout, or a captive portal's page. */
export const NETWORK_ERROR = 'NETWORK_ERROR';

/** The code for a request that was not sent, because the keychain did not return its token. */
export const KEYCHAIN_ERROR = 'KEYCHAIN_ERROR';

export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns the body of an axios `response`, or throws if it fails `isValid`. */
export const readResponseBody = (response, isValid) => {
  if (!isValid(response.data)) {
    throw new ApiError(NETWORK_ERROR, `Unexpected response body with status ${response.status}`);
  }
  return response.data;
};

/** Throws unless the backend acknowledged a write. A captive portal answers with status 200. */
export const assertNoContent = (response) => {
  if (response.status !== 204) {
    throw new ApiError(NETWORK_ERROR, `status must be 204, received ${response.status}`);
  }
};
