import { screen } from '@testing-library/react-native';
import QrCode from '../../../../mobile/src/features/invite/components/QrCode';
import { agreeToRanking } from '../../support/accountActions';
import { buildProfile, findRequests, launchSignedInApp } from '../../support/accountTestData';
import { buildFixture } from '../../support/testData';
import { openTab, pressButton, pressControl } from '../../support/userActions';

const FIXTURES = [
  buildFixture(),
  buildFixture({ date: '2027-01-09', homeTeamId: 'sk', awayTeamId: 'lg', status: 'scheduled' }),
  buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' }),
  buildFixture({ date: '2027-01-12', awayTeamId: 'kt', status: 'postponed' }),
];

const launchPicker = async (options) => {
  const device = await launchSignedInApp({ fixtures: FIXTURES, ...options });
  await openTab('Friends');
  await pressButton('Invite to a game');
  return device;
};

const pickGame = () => pressButton(/^Jung Kwan Jang vs DB/);

const findLinkText = async () => (await screen.findByText(/\/invite\//)).props.children;

const listGameLabels = () =>
  screen.getAllByRole('button', { name: / vs / }).map(({ props }) => props.accessibilityLabel);

test("the picker starts with my team's upcoming games", async () => {
  await launchPicker();

  expect(listGameLabels()).toEqual(['Jung Kwan Jang vs DB, Sun, Jan 10, D-2']);
});

test("All games adds the other teams' upcoming games", async () => {
  await launchPicker();

  await pressControl('radio', 'All games');

  expect(listGameLabels()).toEqual([
    'SK vs LG, Sat, Jan 9, D-1',
    'Jung Kwan Jang vs DB, Sun, Jan 10, D-2',
  ]);
});

test('the invite is created for the picked game', async () => {
  const { server } = await launchPicker();

  await pickGame();

  await findLinkText();
  expect(findRequests(server, 'POST /invites').map(({ body }) => body)).toEqual([
    { fixtureId: '20270110-jkj-db' },
  ]);
});

test('with no upcoming game, the invite has no fixture', async () => {
  const { server } = await launchPicker({ fixtures: [buildFixture()] });

  await pressButton('Invite without a game');

  await findLinkText();
  expect(findRequests(server, 'POST /invites').map(({ body }) => body)).toEqual([{}]);
});

test('with ranking off, one consent step leads on to the link', async () => {
  await launchPicker({ profile: null });

  await agreeToRanking('Ara');
  await pickGame();

  expect(await screen.findByText(/Only the first person to accept can use it/)).toBeVisible();
});

test('the QR code encodes the link', async () => {
  await launchPicker();

  await pickGame();

  const url = await findLinkText();
  expect(screen.UNSAFE_getByType(QrCode).props.text).toBe(url);
});

test('Share sends the nickname as typed, the game and the link', async () => {
  const { services } = await launchPicker({ profile: buildProfile('<b>"x"</b>') });
  await pickGame();
  const url = await findLinkText();

  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    `<b>"x"</b> invites you to Jung Kwan Jang vs DB on Sun, Jan 10. Accept in BuzzerLog:\n${url}`,
  );
});

test('one tap makes a different link for the next friend', async () => {
  await launchPicker();
  await pickGame();
  const firstUrl = await findLinkText();

  await pressButton('New link for another friend');

  await screen.findByText('Your new link is ready.');
  expect(await findLinkText()).not.toBe(firstUrl);
});

test('Retry creates the link after a network failure', async () => {
  const { server } = await launchPicker();
  server.interceptOnce('POST /invites', () => null);
  await pickGame();
  await screen.findByText('Check your connection and try again.');

  await pressButton('Retry');

  expect(await screen.findByLabelText('QR code of the invite link')).toBeVisible();
});

test('a revoked session returns to the signed-out Friends tab', async () => {
  const { server } = await launchPicker();
  await pickGame();
  await findLinkText();
  server.accounts.signInUser('ara@example.com');

  await pressButton('New link for another friend');

  expect(await screen.findByRole('button', { name: 'Sign in to compete' })).toBeVisible();
});
