/**
 * Sends `route`, such as `GET /ranking`, with the token of `user`. Returns `{ status, body, outcome }`,
 * where `outcome` is the status followed by the error code, if any: `204` or `410 INVITE_USED`.
 */
export const sendRequest = async (server, route, { user, body, headers, signal } = {}) => {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
    signal,
  });
  const { status } = response;
  const responseBody = status === 204 ? null : await response.json();
  const outcome = response.ok ? String(status) : `${status} ${responseBody.error.code}`;
  return { status, body: responseBody, outcome };
};

/** Returns the number of `responses` with each outcome. */
export const countOutcomes = (responses) => {
  const countByOutcome = {};
  for (const { outcome } of responses) {
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
};
