import { io } from 'socket.io-client';
import { sendRequest } from './sendRequest.js';
import { waitUntil } from './waitUntil.js';

export const watchFixture = (server, user, fixtureId) =>
  sendRequest(server, 'POST /live-watch', { user, body: { fixtureId } });

export const registerDevice = (server, user, overrides) =>
  sendRequest(server, 'POST /devices', {
    user,
    body: { pushToken: 'push-token', platform: 'android', ...overrides },
  });

/**
 * Connects a socket for the test `context`, or rejects with its `connect_error`. `events` has a
 * line such as `scoreUpdated live 44-61` for each event, and `fixtures` has the payloads.
 */
export const connectSocket = async (context, server, user, extraHeaders) => {
  const { origin, pathname } = new URL(`${server.url}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token: user.token },
    forceNew: true,
    reconnection: false,
    extraHeaders,
  });
  context.after(() => socket.close());

  const client = { events: [], fixtures: [], disconnectReason: null };
  socket.onAny((name, fixture) => {
    client.events.push(`${name} ${fixture.status} ${fixture.homeScore}-${fixture.awayScore}`);
    client.fixtures.push(fixture);
  });
  socket.on('disconnect', (reason) => {
    client.disconnectReason = reason;
  });

  /** Signs out and returns all events. The disconnection follows every earlier event. */
  client.collectEvents = async () => {
    await sendRequest(server, 'POST /auth/logout', { user });
    await waitUntil(() => client.disconnectReason);
    return client.events;
  };

  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return client;
};
