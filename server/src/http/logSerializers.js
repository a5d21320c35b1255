// Logs contain no URL, header, client address or error message: URLs carry tokens, and the
// messages of database and network errors quote SQL, row values and IP addresses.

const getStackFrames = ({ stack = '', message }) =>
  stack
    .replace(message, '')
    .split('\n')
    .slice(1)
    .map((line) => line.trim());

export const LOG_SERIALIZERS = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    causeCode: error.cause?.code,
    stack: getStackFrames(error),
  }),
};
