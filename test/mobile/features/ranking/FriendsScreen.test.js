import { screen } from '@testing-library/react-native';
import PodiumEntry from '../../../../mobile/src/features/ranking/components/PodiumEntry';
import { agreeToRanking } from '../../support/accountActions';
import {
  addFriends,
  buildAttendances,
  buildProfile,
  launchSignedInApp,
} from '../../support/accountTestData';
import { launchApp, restartApp } from '../../support/renderApp';
import { openTab, pressButton, pullToRefresh, setOnline } from '../../support/userActions';

const MINA = buildProfile('Mina', 9, 3);

/** Opens Friends for Ara, who is 1-1, and waits for the ranking with `friends`. */
const launchRanking = async (friends) => {
  const device = await launchSignedInApp({ friends, attendances: buildAttendances(1, 1) });
  await openTab('Friends');
  await screen.findByText(friends[0]?.nickname ?? 'Ara');
  return device;
};

const removeMina = async () => {
  await pressButton(/^Rank 1, Mina/);
  await pressButton('Remove friend');
  await pressButton('Remove');
};

test('signed out, Friends offers "Sign in to compete"', async () => {
  await launchApp();

  await openTab('Friends');

  expect(screen.getByRole('button', { name: 'Sign in to compete' })).toBeVisible();
});

test('without friends, Friends says how to add one', async () => {
  await launchRanking([]);

  expect(screen.getByText('No friends yet')).toBeVisible();
});

test("only the user's own row is highlighted", async () => {
  await launchRanking([MINA]);

  expect(screen.getByLabelText('Rank 2, Ara, You, 50.0%, 1–1')).toHaveStyle({
    borderColor: '#FFCC00',
  });
  expect(screen.getByLabelText('Rank 1, Mina, 75.0%, 9–3')).toHaveStyle({ borderColor: '#E5E7EB' });
});

test('the podium has the leader in the middle, and the other rows follow in order', async () => {
  await launchRanking([
    MINA,
    buildProfile('Juno', 8, 2),
    buildProfile('Sol', 1, 3),
    buildProfile('Hana'),
  ]);

  const rows = screen.getAllByLabelText(/^(Rank \d|Not ranked yet),/);

  expect(rows.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
    'Rank 2, Mina, 75.0%, 9–3',
    'Rank 1, Juno, 80.0%, 8–2',
    'Rank 3, Ara, You, 50.0%, 1–1',
    'Rank 4, Sol, 25.0%, 1–3',
    'Not ranked yet, Hana, —, 0–0',
  ]);
});

test('tied users on the podium show the same rank', async () => {
  await launchRanking([MINA, buildProfile('Juno', 3, 1)]);

  expect(screen.getAllByText(/^\d$/).map(({ props }) => props.children)).toEqual([1, 1, 3]);
});

test('two ranked users and one without games get no podium', async () => {
  await launchRanking([MINA, buildProfile('Hana')]);

  expect(screen.UNSAFE_queryAllByType(PodiumEntry)).toHaveLength(0);
});

test('a nickname with markup is shown as typed', async () => {
  await launchRanking([MINA, buildProfile('<b>"x"</b>', 1, 0)]);

  expect(screen.getByText('<b>"x"</b>')).toBeVisible();
});

test('pulling the list shows a new friend', async () => {
  const device = await launchRanking([MINA]);
  addFriends(device, [buildProfile('Juno')]);

  await pullToRefresh();

  expect(screen.getByText('Juno')).toBeVisible();
});

test('offline after a restart, the cached ranking is greyed out', async () => {
  const device = await launchRanking([MINA]);
  device.server.setReachable(false);

  await restartApp(device);
  await openTab('Friends');

  expect(await screen.findByText(/This is the last saved ranking/)).toBeVisible();
  expect(screen.getByText('Mina')).toHaveStyle({ color: '#5F6368' });
});

test('with no cached ranking, Retry loads it after a failure', async () => {
  const { server } = await launchSignedInApp({ profile: null });
  await openTab('Friends');
  await pressButton('Join the ranking');
  server.setReachable(false);
  await agreeToRanking('Ara');
  await screen.findByText("Couldn't load the ranking");
  server.setReachable(true);

  await pressButton('Retry');

  expect(await screen.findByText('No friends yet')).toBeVisible();
});

test('removing a friend takes them out of the ranking', async () => {
  await launchRanking([MINA]);

  await removeMina();

  expect(await screen.findByText('No friends yet')).toBeVisible();
});

test('removing a friend offline shows an error', async () => {
  const device = await launchRanking([MINA]);
  await setOnline(device, false);

  await removeMina();

  expect(await screen.findByText('Check your connection and try again.')).toBeVisible();
});
