import { screen, waitFor } from '@testing-library/react-native';
import { selectIsSignedIn } from '../../../../mobile/src/features/auth/authSlice';
import { reportRefusedToken } from '../../../../mobile/src/features/auth/sessionThunks';
import { refreshRanking } from '../../../../mobile/src/features/ranking/rankingThunks';
import {
  buildAttendances,
  CAPTIVE_PORTAL_PAGE,
  createSignedInDevice,
  launchSignedInApp,
  signInUser,
} from '../../support/accountTestData';
import { createDevice, readStoredCollection } from '../../support/createDevice';
import { renderApp } from '../../support/renderApp';
import { openTab, resumeApp } from '../../support/userActions';

test('a 401 signs the user out and keeps every record', async () => {
  const device = await launchSignedInApp({ attendances: buildAttendances(2, 1) });
  device.server.accounts.signInUser('ara@example.com');

  await resumeApp(device);
  await openTab('Friends');

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
  expect(readStoredCollection(device, 'attendance')).toHaveLength(3);
});

test('a 401 for an earlier token leaves the current session', async () => {
  const { server, store, user } = await createSignedInDevice();
  const earlierToken = user.token;
  await signInUser(store, server.accounts.signInUser('ara@example.com'));

  await store.dispatch(reportRefusedToken(earlierToken));

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test("a captive portal's 401 page signs nobody out", async () => {
  const { server, store } = await createSignedInDevice({ profile: null });
  server.interceptOnce('GET /ranking', () => ({ status: 401, html: CAPTIVE_PORTAL_PAGE }));

  await store.dispatch(refreshRanking());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('the app starts with its records when the keychain cannot be read', async () => {
  const device = await createSignedInDevice({ attendances: buildAttendances(3, 1) });
  device.services.keychain.readSession.mockRejectedValue(new Error('keychain is locked'));

  await renderApp(device);

  expect(screen.getByLabelText('My win rate 75.0%, 3–1')).toBeVisible();
});

test('a failed keychain read signs nobody out', async () => {
  const { services, store } = await createSignedInDevice();
  services.keychain.readSession.mockRejectedValue(new Error('keychain is locked'));

  await store.dispatch(refreshRanking());

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a keychain without the token signs the user out', async () => {
  const { services, store } = await createSignedInDevice();
  services.keychain.session = null;

  await store.dispatch(refreshRanking());

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('a token left by an earlier installation is discarded', async () => {
  const device = await createDevice({ settings: null });
  device.services.keychain.session = { userId: 'earlier-user', token: 'earlier-token' };

  await renderApp(device);

  await waitFor(() => expect(device.services.keychain.session).toBeNull());
});
