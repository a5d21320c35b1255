import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback feed for the test `context`. It serves `[]` until `setResponse` or `stall`. */
export const startFeedServer = async (context) => {
  let writeResponse = (response) => response.end('[]');
  let requestCount = 0;
  const server = createServer((request, response) => {
    requestCount += 1;
    writeResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${server.address().port}/games`,
    getRequestCount: () => requestCount,
    setResponse: (body, { status = 200, headers } = {}) => {
      writeResponse = (response) => response.writeHead(status, headers).end(body);
    },
    stall: () => {
      writeResponse = (response) => response.write('[');
    },
  };
};
