import { signIn } from '../../../mobile/src/features/auth/authThunks';
import { refreshRanking } from '../../../mobile/src/features/ranking/rankingThunks';
import { createDevice } from './createDevice';
import { renderApp } from './renderApp';
import { startRuntime } from './startRuntime';
import { buildAttendanceHistory } from './testData';

export const CAPTIVE_PORTAL_PAGE = '<html><body>Sign in to the arena Wi-Fi</body></html>';

export const buildProfile = (nickname, wins = 0, losses = 0) => ({ nickname, wins, losses });

export const buildAttendances = (wins, losses) =>
  buildAttendanceHistory([
    ...Array(wins).fill({ result: 'win' }),
    ...Array(losses).fill({ result: 'loss' }),
  ]);

/** Returns the fake server's own user object, so `user.profile` is always its current profile. */
export const createServerUser = (server, email, profile) =>
  Object.assign(server.accounts.signInUser(email), { profile });

export const createInviteFrom = (server, nickname, overrides) =>
  server.accounts.createInvite(
    createServerUser(server, 'sender@example.com', buildProfile(nickname)),
    overrides,
  );

/** Gives the device's user a friend on the server for each of `profiles`, and returns them. */
export const addFriends = ({ server, user }, profiles) =>
  profiles.map((profile) => {
    const friend = createServerUser(server, `friend${user.friends.size}@example.com`, profile);
    server.accounts.createFriendship(user, friend);
    return friend;
  });

/** Signs in through the app's thunk, and waits for the ranking requests that follow. */
export const signInUser = async (store, { userId, token }) => {
  await store.dispatch(signIn({ userId, token }));
  await store.dispatch(refreshRanking());
};

/**
 * Returns `{ services, server, user, store }` for a phone that has signed in. `profile` is what the
 * server had before; null means ranking off. Other options are those of `createDevice`.
 */
export const createSignedInDevice = async ({
  email = 'ara@example.com',
  profile = buildProfile('Ara'),
  ...deviceOptions
} = {}) => {
  const device = await createDevice(deviceOptions);
  const user = createServerUser(device.server, email, profile);
  const store = await startRuntime(device);
  await signInUser(store, user);
  return { ...device, user, store };
};

/** Starts the app on a device from `createSignedInDevice`, whose user has the profiles `friends`. */
export const launchSignedInApp = async ({ friends = [], ...deviceOptions } = {}) => {
  const device = await createSignedInDevice(deviceOptions);
  addFriends(device, friends);
  const { store } = await renderApp(device);
  return { ...device, store };
};

/** Returns the requests that the server has received for `route`, such as `PUT /profile`. */
export const findRequests = (server, route) =>
  server.requests.filter(({ method, path }) => `${method} ${path}` === route);
