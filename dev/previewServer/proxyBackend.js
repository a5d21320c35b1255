import { createProxyMiddleware } from 'http-proxy-middleware';

export const API_PATH = '/api';

/** Forwards requests and WebSockets under API_PATH, and drops those that have `offlineCookie`. */
export const proxyBackend = ({ app, server, backendUrl, offlineCookie }) => {
  const proxy = createProxyMiddleware({
    target: backendUrl,
    pathRewrite: { [`^${API_PATH}`]: '' },
  });
  const isOffline = (request) => request.headers.cookie?.split('; ').includes(offlineCookie);

  app.use(API_PATH, (request, response, next) =>
    isOffline(request) ? response.destroy() : proxy(request, response, next),
  );
  server.on('upgrade', (request, socket, head) =>
    isOffline(request) ? socket.destroy() : proxy.upgrade(request, socket, head),
  );
};
