import { once } from 'node:events';
import { createServer } from 'node:net';

/** Returns a loopback port that closes every connection, until the test ends. */
export const occupyPort = async (testContext) => {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close());
  return String(server.address().port);
};
