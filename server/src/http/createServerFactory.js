import { createServer } from 'node:http';
import { selectVariant } from './serializedResponse.js';

/**
 * Returns a Fastify `serverFactory` that itself answers a GET if `findResponse(url)` has a
 * serialized response. Routing and hooks would be about a quarter of the cost of such a request.
 */
export const createServerFactory =
  (findResponse) =>
  (routeRequest, { keepAliveTimeout, requestTimeout }) => {
    const server = createServer({ keepAliveTimeout, requestTimeout }, (request, response) => {
      // During shutdown Fastify answers, because it then also closes the connection.
      const serializedResponse =
        server.listening && request.method === 'GET' && findResponse(request.url);
      if (serializedResponse) {
        const { status, headers, body } = selectVariant(serializedResponse, request.headers);
        response.writeHead(status, headers).end(body);
      } else {
        routeRequest(request, response);
      }
    });
    return server;
  };
