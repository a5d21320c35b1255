import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { parse as parseQueryString } from 'node:querystring';
import { text as readText } from 'node:stream/consumers';
import { buildErrorResponse } from './buildErrorResponse.js';
import { createFixtureStore } from './fixtureStore.js';
import { createFixtureRoutes } from './routes/fixtureRoutes.js';
import { teamRoutes } from './routes/teamRoutes.js';

const handleUnknownRoute = () => buildErrorResponse('NOT_FOUND', 'route not found');

const sendResult = (request, response, { status = 200, headers = {}, body }) => {
  const json = JSON.stringify(body);
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  if (request.headers['if-none-match'] === etag) {
    response.writeHead(304, { ...headers, etag }).end();
    return;
  }
  response.writeHead(status, { ...headers, etag, 'content-type': 'application/json' }).end(json);
};

/**
 * Starts the in-memory backend on a loopback port. A route is a function from
 * `{ query, headers, body }` to `{ status, headers, body }`.
 *
 * `requests` lists every request received, with the query string in `path`. While the server is
 * not reachable it records a request and then resets the connection.
 */
export const startFakeServer = async ({ fixtures = [] } = {}) => {
  const fixtureStore = createFixtureStore();
  fixtureStore.setFixtures(fixtures);
  const routes = { ...teamRoutes, ...createFixtureRoutes(fixtureStore) };
  const requests = [];
  let isReachable = true;

  const handleRequest = async (request, response) => {
    const { method, url: path, headers } = request;
    const bodyText = await readText(request);
    const body = bodyText === '' ? undefined : JSON.parse(bodyText);
    requests.push({ method, path, headers, body });
    if (!isReachable) {
      response.destroy();
      return;
    }
    const [pathname, queryString] = path.split('?');
    const handleRoute = routes[`${method} ${pathname}`] ?? handleUnknownRoute;
    sendResult(
      request,
      response,
      handleRoute({ query: parseQueryString(queryString), headers, body }),
    );
  };

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setFixtures: fixtureStore.setFixtures,
    setReachable: (value) => {
      isReachable = value;
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};
