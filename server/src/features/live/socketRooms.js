// `socket.data` is `{ userId, tokenHash, watchedFixtureId }`.

import { isWatchable } from './liveRules.js';

const DEVICES_ROOM = 'devices';

const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (tokenHash) => `session:${tokenHash}`;
const getFixtureRoom = (fixtureId) => `fixture:${fixtureId}`;

const listSockets = (namespace, room) =>
  [...(namespace.adapter.rooms.get(room) ?? [])].map((id) => namespace.sockets.get(id));

export const joinIdentityRooms = (socket) =>
  socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.tokenHash)]);

export const setDeviceRoom = (socket, hasDevice) =>
  hasDevice ? socket.join(DEVICES_ROOM) : socket.leave(DEVICES_ROOM);

const leaveFixtureRoom = (socket) => {
  socket.leave(getFixtureRoom(socket.data.watchedFixtureId));
  socket.data.watchedFixtureId = null;
};

/** Moves `socket` to the room of `fixture`, if any, and sends its state unless it is scheduled. */
export const setFixtureRoom = (socket, fixture) => {
  leaveFixtureRoom(socket);
  if (!fixture) {
    return;
  }
  if (isWatchable(fixture.status)) {
    socket.join(getFixtureRoom(fixture.id));
    socket.data.watchedFixtureId = fixture.id;
  }
  if (fixture.status !== 'scheduled') {
    socket.emit('scoreUpdated', fixture);
  }
};

const EVENT_HANDLERS = {
  scoreUpdated: (namespace, { fixture }) => {
    const room = getFixtureRoom(fixture.id);
    namespace.to(room).emit('scoreUpdated', fixture);
    if (!isWatchable(fixture.status)) {
      listSockets(namespace, room).forEach(leaveFixtureRoom);
    }
  },

  fixtureEnded: (namespace, { fixture }) =>
    namespace.to(DEVICES_ROOM).emit('fixtureEnded', fixture),

  watchChanged: (namespace, { userId, fixture }) =>
    listSockets(namespace, getUserRoom(userId)).forEach((socket) =>
      setFixtureRoom(socket, fixture),
    ),

  deviceChanged: (namespace, { userId, hasDevice }) =>
    listSockets(namespace, getUserRoom(userId)).forEach((socket) =>
      setDeviceRoom(socket, hasDevice),
    ),

  sessionRevoked: (namespace, { tokenHash }) =>
    namespace.in(getSessionRoom(tokenHash)).disconnectSockets(true),
};

/** Applies a published event to the sockets of this process. */
export const handleEvent = (namespace, event) => EVENT_HANDLERS[event.type](namespace, event);
