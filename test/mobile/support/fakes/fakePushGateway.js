/** `sessionToken` is null while disconnected. `pushToken` and `fixtureId` are the backend's rows. */
export const createFakePushGateway = () => {
  let listeners;
  const gateway = {
    sessionToken: null,
    pushToken: null,
    fixtureId: null,

    setListeners: (newListeners) => {
      listeners = newListeners;
    },
    connect: jest.fn((sessionToken) => Object.assign(gateway, { sessionToken })),
    disconnect: () => Object.assign(gateway, { sessionToken: null }),
    register: jest.fn(async (pushToken) => Object.assign(gateway, { pushToken })),
    unregister: jest.fn(async () => Object.assign(gateway, { pushToken: null })),
    startLive: jest.fn(async (fixtureId) => Object.assign(gateway, { fixtureId })),
    stopLive: jest.fn(async () => Object.assign(gateway, { fixtureId: null })),

    emitConnect: () => listeners.onConnect(),
    emitFixture: (fixture) => listeners.onFixture(fixture),
    emitRefusal: (sessionToken) => listeners.onRefused(sessionToken),
  };
  return gateway;
};
