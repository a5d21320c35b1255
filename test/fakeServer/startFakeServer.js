import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { parse as parseQueryString } from 'node:querystring';
import { text as readText } from 'node:stream/consumers';
import { createAccountStore } from './accountStore.js';
import { createFixtureStore } from './fixtureStore.js';
import { matchRoute } from './matchRoute.js';
import { createAuthRoutes } from './routes/authRoutes.js';
import { createFixtureRoutes } from './routes/fixtureRoutes.js';
import { createInviteRoutes } from './routes/inviteRoutes.js';
import { createRankingRoutes } from './routes/rankingRoutes.js';
import { teamRoutes } from './routes/teamRoutes.js';
import { usageRoutes } from './routes/usageRoutes.js';

const sendResult = (request, response, { status = 200, headers = {}, body, html }) => {
  if (body === undefined) {
    response.writeHead(status, html ? { 'content-type': 'text/html' } : headers).end(html);
    return;
  }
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
 * `{ query, params, headers, body, user }` to a result, `{ status, headers, body }`.
 *
 * `requests` lists every request received, with the query string in `path`. While the server is
 * not reachable it records a request and then resets the connection.
 *
 * `interceptOnce('PUT /profile', interceptor)` answers the next such request with the result of
 * `interceptor(runRoute)`. That may have `html` for a body, or be null to reset the connection.
 */
export const startFakeServer = async ({ fixtures = [] } = {}) => {
  const fixtureStore = createFixtureStore();
  fixtureStore.setFixtures(fixtures);
  const accounts = createAccountStore();
  const routes = {
    ...teamRoutes,
    ...usageRoutes,
    ...createFixtureRoutes(fixtureStore),
    ...createAuthRoutes(accounts),
    ...createRankingRoutes(accounts),
    ...createInviteRoutes(accounts, fixtureStore),
  };
  const interceptorsByRoute = new Map();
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
    const { handleRoute, params } = matchRoute(routes, method, pathname);
    const user = accounts.findUserByToken(headers.authorization?.replace('Bearer ', ''));
    const runRoute = () =>
      handleRoute({ query: parseQueryString(queryString), params, headers, body, user });
    const interceptor = interceptorsByRoute.get(`${method} ${pathname}`);
    interceptorsByRoute.delete(`${method} ${pathname}`);

    const result = interceptor ? await interceptor(runRoute) : runRoute();
    if (result === null) {
      response.destroy();
    } else {
      sendResult(request, response, result);
    }
  };

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    accounts,
    interceptOnce: (route, interceptor) => interceptorsByRoute.set(route, interceptor),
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
