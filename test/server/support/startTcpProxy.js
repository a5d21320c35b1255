import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts a loopback TCP proxy to a test server. `setMode` takes `forward`, `reset` (drop every
 * connection) or `stall` (keep connections open and forward nothing).
 * `forwardNewConnections` ends a fault but leaves stalled connections stalled.
 */
export const startTcpProxy = async (context, targetUrl) => {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let mode = 'forward';

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    if (mode === 'reset') {
      socket.destroy();
    } else if (mode === 'forward') {
      pipeline(socket, connect(Number(port || DEFAULT_POSTGRES_PORT), hostname), socket, () =>
        socket.destroy(),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const setMode = (newMode) => {
    mode = newMode;
    sockets.forEach((socket) => (mode === 'stall' ? socket.unpipe() : socket.destroy()));
  };
  const forwardNewConnections = () => {
    mode = 'forward';
  };
  context.after(() => {
    setMode('reset');
    server.close();
  });

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;
  return { url: proxyUrl.href, setMode, forwardNewConnections };
};
