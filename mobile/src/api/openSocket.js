import { io } from 'socket.io-client';
import { isFixture } from '../features/fixture/fixtureShapes';

const FIXTURE_EVENT_NAMES = ['scoreUpdated', 'fixtureEnded'];
const MIN_RETRY_DELAY_MS = 2000;

/** Keeps a socket connected until the backend refuses `token`. Returns a function that closes it. */
export const openSocket = ({ apiUrl, token, onConnect, onFixture, onRefused }) => {
  // socket.io would read a path in `apiUrl` as a namespace.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let retryTimer;

  // socket.io reconnects after a network failure, but not after the backend refuses or closes a
  // socket. The jitter keeps the phones of a whole arena from retrying together.
  const scheduleRetry = () => {
    retryTimer = setTimeout(() => socket.connect(), MIN_RETRY_DELAY_MS * (1 + Math.random()));
  };

  socket.on('connect', onConnect);
  socket.on('connect_error', (error) => {
    if (error.message === 'UNAUTHORIZED') {
      onRefused(token);
    } else if (!socket.active) {
      scheduleRetry();
    }
  });
  socket.on('disconnect', (reason) => {
    // The next handshake tells whether the token was revoked.
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  });
  for (const eventName of FIXTURE_EVENT_NAMES) {
    socket.on(eventName, (payload) => isFixture(payload) && onFixture(payload));
  }

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
};
