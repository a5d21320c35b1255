import { setImmediate } from 'node:timers/promises';
import { Server } from 'socket.io';
import { createChannelListener } from '../../database/createChannelListener.js';
import { hashToken } from '../../http/bearerToken.js';
import { schedulePeriodicTask } from '../../schedulePeriodicTask.js';
import { createEventQueue } from './createEventQueue.js';
import { LIVE_EVENT_CHANNEL } from './liveEvents.js';
import { handleEvent, joinIdentityRooms } from './socketRooms.js';
import { applySubscription, loadSubscriptions } from './socketSubscriptions.js';

const LISTENER_CHECK_INTERVAL_MS = 1000;
// A client sends only its handshake.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

// The HTTP server waits for upgraded connections, and closeAllConnections skips them. A phone
// without signal never answers the close frame, so its connection is destroyed.
const closeTransportsOnShutdown = (app, io) => {
  const connections = new Set();
  app.server.on('upgrade', (request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  app.addHook('preClose', async () => {
    // A client reconnects after its transport closes, but not after `socket.disconnect()`.
    io.engine.close();
    connections.forEach((connection) => connection.destroy());
  });
};

/** Serves socket.io on the port of `app`, and relays the events that any process publishes. */
export const attachSocketServer = (app, { authenticateToken, config, database }) => {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const namespace = io.of('/');
  const eventQueue = createEventQueue({
    handleEvent: (event) => handleEvent(namespace, event),
    logger: app.log,
  });

  const completeHandshake = async (socket, acceptSocket) => {
    socket.data.initialSubscriptions = await loadSubscriptions(database, [socket]);
    acceptSocket();
    // socket.io emits `connection` on the next tick.
    await setImmediate();
  };

  namespace.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      const userId = await authenticateToken(token);
      if (userId === null) {
        next(new Error('UNAUTHORIZED'));
        return;
      }
      socket.data = { userId, tokenHash: hashToken(token).toString('hex'), watchedFixtureId: null };
      await eventQueue.holdDuring(completeHandshake(socket, next));
    } catch (error) {
      app.log.error({ err: error }, 'socket handshake failed');
      next(new Error('UNAVAILABLE'));
    }
  });

  namespace.on('connection', (socket) => {
    joinIdentityRooms(socket);
    applySubscription(socket, socket.data.initialSubscriptions);
    socket.data.initialSubscriptions = null;
  });

  const restoreSubscriptions = async () => {
    const sockets = [...namespace.sockets.values()];
    const subscriptions = await loadSubscriptions(database, sockets);
    for (const socket of sockets.filter(({ connected }) => connected)) {
      applySubscription(socket, subscriptions);
    }
  };

  const listener = createChannelListener(config.databaseUrl, {
    channel: LIVE_EVENT_CHANNEL,
    onPayload: eventQueue.pushEvent,
    onConnect: () => eventQueue.holdDuring(restoreSubscriptions()),
    logger: app.log,
  });

  app.addHook('onReady', listener.maintainConnection);
  closeTransportsOnShutdown(app, io);
  app.addHook('onClose', listener.close);
  schedulePeriodicTask(app, {
    name: 'listener check',
    intervalMs: LISTENER_CHECK_INTERVAL_MS,
    runTask: listener.maintainConnection,
  });
};
