import { screen, waitFor } from '@testing-library/react-native';
import { buildInviteUrl } from '../../fakeServer/routes/inviteRoutes';
import {
  agreeToRanking,
  completeSignIn,
  openLink,
  setRankingSwitch,
} from '../support/accountActions';
import {
  buildAttendances,
  buildProfile,
  createInviteFrom,
  createSignedInDevice,
  launchSignedInApp,
} from '../support/accountTestData';
import { createDevice } from '../support/createDevice';
import { renderApp, restartApp } from '../support/renderApp';
import { buildFixture } from '../support/testData';
import { openTab, pressButton } from '../support/userActions';

test('a signed-out user signs in and accepts an invite, and both rankings list each other', async () => {
  const fixtures = [buildFixture({ date: '2027-01-10', status: 'scheduled' })];
  const senderDevice = await launchSignedInApp({ fixtures, attendances: buildAttendances(3, 1) });
  await openTab('Friends');
  await pressButton('Invite to a game');
  await pressButton(/^Jung Kwan Jang vs Samsung, Sun, Jan 10/);
  const url = (await screen.findByText(/\/invite\//)).props.children;
  const recipientDevice = await createDevice({
    server: senderDevice.server,
    attendances: buildAttendances(1, 1),
  });
  await restartApp(recipientDevice);

  await openLink(recipientDevice, url);
  await pressButton('Accept');
  await completeSignIn(recipientDevice, 'bomi@example.com');
  await agreeToRanking('Bomi');

  expect(await screen.findByLabelText('Rank 1, Ara, 75.0%, 3–1')).toBeVisible();
  await restartApp(senderDevice);
  await openTab('Friends');
  expect(await screen.findByLabelText('Rank 2, Bomi, 50.0%, 1–1')).toBeVisible();
});

test('reopening an accepted invite shows "link already used."', async () => {
  const device = await launchSignedInApp();
  const url = buildInviteUrl(createInviteFrom(device.server, 'Bomi'));
  await openLink(device, url);
  await pressButton('Accept');
  await screen.findByLabelText(/^Not ranked yet, Bomi/);

  await openLink(device, url);

  expect(await screen.findByText('link already used.')).toBeVisible();
});

test("turning ranking off removes the server profile and the row in a friend's list", async () => {
  const device = await createSignedInDevice();
  const friendDevice = await createSignedInDevice({
    server: device.server,
    email: 'bomi@example.com',
    profile: buildProfile('Bomi'),
  });
  device.server.accounts.createFriendship(device.user, friendDevice.user);
  await renderApp(friendDevice);
  await openTab('Friends');
  await screen.findByText('Ara');
  await restartApp(device);

  await pressButton('Settings');
  await setRankingSwitch(false);

  await waitFor(() => expect(device.user.profile).toBeNull());
  await restartApp(friendDevice);
  await openTab('Friends');
  expect(await screen.findByText('No friends yet')).toBeVisible();
});
