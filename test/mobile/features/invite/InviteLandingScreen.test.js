import { screen } from '@testing-library/react-native';
import { buildInviteUrl } from '../../../fakeServer/routes/inviteRoutes';
import { completeSignIn, openLink } from '../../support/accountActions';
import {
  CAPTIVE_PORTAL_PAGE,
  createInviteFrom,
  launchSignedInApp,
} from '../../support/accountTestData';
import { launchApp } from '../../support/renderApp';
import { buildFixture } from '../../support/testData';
import { pressButton } from '../../support/userActions';

const openInviteFrom = async (device, nickname, overrides) => {
  const invite = createInviteFrom(device.server, nickname, overrides);
  await openLink(device, buildInviteUrl(invite));
  return invite;
};

test("the landing shows the sender's nickname and the game", async () => {
  const device = await launchApp({
    fixtures: [buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' })],
  });

  await openInviteFrom(device, 'Bomi', { fixtureId: '20270110-jkj-db' });

  expect(await screen.findByText('Bomi invited you to a game')).toBeVisible();
  expect(screen.getByLabelText('Jung Kwan Jang vs DB, Sun, Jan 10')).toBeVisible();
});

test.each(['<b>"x"</b>', '{{nickname}}', '$t(auth)', '$&$$'])(
  'the nickname %s is shown as typed',
  async (nickname) => {
    const device = await launchApp();

    await openInviteFrom(device, nickname);

    expect(await screen.findByText(`${nickname} wants to be friends`)).toBeVisible();
  },
);

test('Decline lands on Friends and leaves the invite unused', async () => {
  const device = await launchSignedInApp();
  const invite = await openInviteFrom(device, 'Bomi');

  await pressButton('Decline');

  expect(await screen.findByText('No friends yet')).toBeVisible();
  expect(invite.isUsed).toBe(false);
});

test('closing sign-in returns to the unanswered invite', async () => {
  const device = await launchApp();
  await openInviteFrom(device, 'Bomi');
  await pressButton('Accept');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeEnabled();
});

test('the sender who signs in from their own link sees "This is your own link."', async () => {
  const device = await launchApp();
  const invite = await openInviteFrom(device, 'Bomi');

  await pressButton('Accept');
  await completeSignIn(device, invite.sender.email);

  expect(await screen.findByText('This is your own link.')).toBeVisible();
});

test('an invite from a friend shows "Already friends."', async () => {
  const device = await launchSignedInApp();
  const invite = createInviteFrom(device.server, 'Bomi');
  device.server.accounts.createFriendship(device.user, invite.sender);

  await openLink(device, buildInviteUrl(invite));

  expect(await screen.findByText('Already friends.')).toBeVisible();
});

test('an expired invite says so', async () => {
  const device = await launchApp();

  await openInviteFrom(device, 'Bomi', { expiresAt: '2020-01-01T00:00:00Z' });

  expect(await screen.findByText('This link has expired.')).toBeVisible();
});

test('a truncated link says that the invite does not exist', async () => {
  const device = await launchApp();

  await openLink(device, 'buzzerlog://invite/0123abcd');

  expect(await screen.findByText("This invite doesn't exist.")).toBeVisible();
});

test('an invite that someone else accepts first is refused on Accept', async () => {
  const device = await launchSignedInApp();
  const invite = await openInviteFrom(device, 'Bomi');
  await screen.findByText('Bomi wants to be friends');
  invite.isUsed = true;

  await pressButton('Accept');

  expect(await screen.findByText('link already used.')).toBeVisible();
});

test("a captive portal's 200 page does not count as an accepted invite", async () => {
  const device = await launchSignedInApp();
  const { token } = await openInviteFrom(device, 'Bomi');
  device.server.interceptOnce(`POST /invites/${token}/accept`, () => ({
    html: CAPTIVE_PORTAL_PAGE,
  }));

  await pressButton('Accept');

  expect(await screen.findByText('Check your connection and try again.')).toBeVisible();
});

test('Retry loads an invite that was opened offline', async () => {
  const device = await launchApp();
  device.server.setReachable(false);
  await openInviteFrom(device, 'Bomi');
  await screen.findByText("Couldn't open the invite");
  device.server.setReachable(true);

  await pressButton('Retry');

  expect(await screen.findByText('Bomi wants to be friends')).toBeVisible();
});
