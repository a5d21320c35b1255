import { screen, waitFor } from '@testing-library/react-native';
import {
  agreeToRanking,
  completeSignIn,
  confirmSignOut,
  openSignIn,
  setRankingSwitch,
} from '../../support/accountActions';
import { buildAttendances, buildProfile, launchSignedInApp } from '../../support/accountTestData';
import { readStoredCollection } from '../../support/createDevice';
import { launchApp } from '../../support/renderApp';
import { openTab, pressButton, setOnline } from '../../support/userActions';

const SIGNED_OUT_MESSAGE = 'Signed out. Your tickets are still here.';

const launchSettings = async (options) => {
  const device = await launchSignedInApp(options);
  await pressButton('Settings');
  return device;
};

const signOutAfterLoadingRanking = async () => {
  const device = await launchSignedInApp({
    attendances: buildAttendances(2, 1),
    friends: [buildProfile('Mina', 9, 3)],
  });
  await openTab('Friends');
  await screen.findByText('Mina');
  await pressButton('Settings');
  await confirmSignOut();
  await screen.findByText(SIGNED_OUT_MESSAGE);
  return device;
};

test('with ranking on, Sign out says that friends still see the profile', async () => {
  await launchSettings();

  await pressButton('Sign out');

  expect(screen.getByText(/Friends will still see your nickname and totals/)).toBeOnTheScreen();
});

test('signing out revokes the token and deletes it from the keychain', async () => {
  const { services, user } = await signOutAfterLoadingRanking();

  expect(user.token).toBeNull();
  await waitFor(() => expect(services.keychain.session).toBeNull());
});

test('signing out leaves no address, nickname or friend in the database', async () => {
  const { services } = await signOutAfterLoadingRanking();

  expect([...services.database.textsByKey.values()].join()).not.toMatch(/ara@|"Ara"|"Mina"/);
});

test('a second account inherits nothing but the records', async () => {
  const device = await signOutAfterLoadingRanking();
  await pressButton('Back');

  await openSignIn();
  await completeSignIn(device, 'bomi@example.com');
  await pressButton('Join the ranking');

  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  await agreeToRanking('Bomi');
  expect(screen.queryByText('Mina')).toBeNull();
  expect(await screen.findByLabelText('Rank 1, Bomi, You, 66.7%, 2–1')).toBeVisible();
});

test('signing out works offline', async () => {
  const device = await launchSettings();
  await setOnline(device, false);

  await confirmSignOut();

  expect(await screen.findByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
});

test('signing out is refused while a profile deletion cannot be sent', async () => {
  const device = await launchSettings();
  await setOnline(device, false);
  await setRankingSwitch(false);

  await confirmSignOut();

  expect(await screen.findByText(/^Your profile has to be removed/)).toBeVisible();
  expect(screen.getByText('ara@example.com')).toBeVisible();
});

test('signing out first completes a pending profile deletion', async () => {
  const device = await launchSettings();
  await setOnline(device, false);
  await setRankingSwitch(false);
  await confirmSignOut();
  await screen.findByText(/^Your profile has to be removed/);
  device.server.setReachable(true);

  await confirmSignOut();

  await screen.findByText(SIGNED_OUT_MESSAGE);
  expect(device.user.profile).toBeNull();
});

test('deleting the account removes it from the server and keeps the records', async () => {
  const device = await launchSettings({ attendances: buildAttendances(2, 1) });

  await pressButton('Delete account');
  await pressButton('Delete for good');

  await screen.findByRole('button', { name: /^Sign in/ });
  expect(device.server.accounts.findUserByEmail('ara@example.com')).toBeUndefined();
  expect(readStoredCollection(device, 'attendance')).toHaveLength(3);
});

test('deleting the account offline shows an error and keeps the session', async () => {
  const device = await launchSettings();
  await setOnline(device, false);

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(
    await screen.findByText("Couldn't delete your account. Check your connection and try again."),
  ).toBeVisible();
  expect(screen.getByText('ara@example.com')).toBeVisible();
});

test('a signed-out user can read what stays on the phone and what the server stores', async () => {
  await launchApp();
  await pressButton('Settings');

  await pressButton('Privacy');

  expect(screen.getByText('Only on this phone')).toBeVisible();
  expect(screen.getByText('On our server, if you sign in')).toBeVisible();
});
