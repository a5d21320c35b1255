import { createTaskQueue } from '../utils/taskQueue';
import { createApiClient } from './apiClient';
import { openSocket } from './openSocket';

/** The `PushGateway` on our own backend's socket. docs/game-day.md describes the methods. */
export const createPushGateway = ({ apiUrl, platform }) => {
  const api = createApiClient({ apiUrl });
  // Requests run in order, so the backend stores the last one that was made.
  const requestQueue = createTaskQueue();
  let listeners;
  let connection = null;
  let watchedFixtureId = null;

  const queueRequest = (sendRequest) => {
    const { token } = connection;
    return requestQueue.runTask(() => sendRequest(token));
  };

  const startLive = (fixtureId) => {
    watchedFixtureId = fixtureId;
    return queueRequest((token) => api.postLiveWatch(token, fixtureId));
  };

  const stopLive = () => {
    watchedFixtureId = null;
    return queueRequest(api.deleteLiveWatch);
  };

  const handleConnect = () => {
    // The backend resumes a live game by itself. A new watch also gets the result of a game that
    // ended while the socket was down.
    if (watchedFixtureId !== null) {
      Promise.allSettled([startLive(watchedFixtureId)]);
    }
    listeners.onConnect();
  };

  const disconnect = () => {
    connection?.closeSocket();
    connection = null;
    watchedFixtureId = null;
  };

  const connect = (token) => {
    disconnect();
    const closeSocket = openSocket({ ...listeners, apiUrl, token, onConnect: handleConnect });
    connection = { token, closeSocket };
  };

  return {
    setListeners: (newListeners) => {
      listeners = newListeners;
    },
    connect,
    disconnect,
    register: (pushToken) =>
      queueRequest((token) => api.postDevice(token, { pushToken, platform })),
    unregister: () => queueRequest(api.deleteDevice),
    startLive,
    stopLive,
  };
};
