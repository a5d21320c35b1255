import { startFakeServer } from '../../fakeServer/startFakeServer';

const openServers = [];

/** Starts a fake backend that is closed after the test. */
export const startServer = async (fixtures = []) => {
  const server = await startFakeServer({ fixtures });
  openServers.push(server);
  return server;
};

export const closeServers = () =>
  Promise.all(openServers.splice(0).map((server) => server.close()));
