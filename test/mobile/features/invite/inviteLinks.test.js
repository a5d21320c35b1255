import { screen } from '@testing-library/react-native';
import { buildInviteUrl } from '../../../fakeServer/routes/inviteRoutes';
import { openLink } from '../../support/accountActions';
import { createInviteFrom } from '../../support/accountTestData';
import { createDevice } from '../../support/createDevice';
import { launchApp, renderApp, restartApp } from '../../support/renderApp';
import { enterText, openTab, pressButton, pressControl } from '../../support/userActions';

const launchFromLink = async (deviceOptions) => {
  const device = await createDevice(deviceOptions);
  const { token } = createInviteFrom(device.server, 'Bomi');
  device.services.links.openUrl(`buzzerlog://invite/${token}`);
  await renderApp(device);
  return device;
};

const pasteText = async (text) => {
  await openTab('Friends');
  await pressButton('Paste an invite link');
  await enterText('Invite link', text);
  await pressButton('Open invite');
};

test('a link that starts the app opens its invite', async () => {
  await launchFromLink();

  expect(await screen.findByText('Bomi wants to be friends')).toBeVisible();
});

test('on a fresh install, the invite opens after onboarding', async () => {
  await launchFromLink({ settings: null });
  await screen.findByText('Your invite opens as soon as you pick a team.');

  await pressControl('radio', 'Anyang Jung Kwan Jang Red Boosters');
  await pressButton('Get started');

  expect(await screen.findByText('Bomi wants to be friends')).toBeVisible();
});

test('an invite opens again after a restart during sign-in', async () => {
  const device = await launchFromLink();
  await pressButton('Accept');

  await restartApp(device);

  expect(await screen.findByText('Bomi wants to be friends')).toBeVisible();
});

test.each(['Decline', 'Back'])('after %s, a restart opens Home', async (buttonName) => {
  const device = await launchFromLink();
  await pressButton(buttonName);

  await restartApp(device);

  expect(screen.getByText('No games logged yet')).toBeVisible();
});

test('a second link replaces the invite on the screen', async () => {
  const device = await launchFromLink();
  await screen.findByText('Bomi wants to be friends');

  await openLink(device, buildInviteUrl(createInviteFrom(device.server, 'Juno')));

  expect(await screen.findByText('Juno wants to be friends')).toBeVisible();
});

test('a pasted chat message opens the invite that it contains', async () => {
  const { server } = await launchApp();
  const url = buildInviteUrl(createInviteFrom(server, 'Bomi'));

  await pasteText(`같이 가자!\n${url}?from=chat ㅋㅋ`);

  expect(await screen.findByText('Bomi wants to be friends')).toBeVisible();
});

test('pasted text without an invite link shows an error', async () => {
  await launchApp();

  await pasteText('https://buzzerlog.test/');

  expect(screen.getByText(/^That isn't an invite link/)).toBeVisible();
});
