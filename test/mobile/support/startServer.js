import { once } from 'node:events';
import { createServer } from 'node:http';
import { startFakeServer } from '../../fakeServer/startFakeServer';

const openServers = [];

/** Starts a fake backend that is closed after the test. */
export const startServer = async (fixtures = []) => {
  const server = await startFakeServer({ fixtures });
  openServers.push(server);
  return server;
};

/** Starts a loopback server that passes every request to `handleRequest`, until the test ends. */
export const startHttpServer = async (handleRequest) => {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  openServers.push({ close: () => server.close().closeAllConnections() });
  return { url: `http://127.0.0.1:${server.address().port}` };
};

/** Returns the same phone, with its requests going to `url`. */
export const redirectDevice = (device, { url }) => ({
  ...device,
  services: { ...device.services, apiUrl: url },
});

export const closeServers = () =>
  Promise.all(openServers.splice(0).map((server) => server.close()));
