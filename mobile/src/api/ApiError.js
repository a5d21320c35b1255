/** The code for a request with no valid answer: offline, a timeout, or a captive portal's page. */
export const NETWORK_ERROR = 'NETWORK_ERROR';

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
