import { screen } from '@testing-library/react-native';
import { createDevice } from '../support/createDevice';
import { launchApp, renderApp } from '../support/renderApp';
import { buildAttendanceHistory, buildFixture, buildStoredAttendance } from '../support/testData';
import { enterText, openNewForm, openTab, pressButton, pressControl } from '../support/userActions';

test('after onboarding, Home shows the next fixture and the empty state', async () => {
  const nextFixture = buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' });
  await launchApp({ settings: null, fixtures: [nextFixture] });

  await pressControl('radio', 'Anyang Jung Kwan Jang Red Boosters');
  await pressButton('Get started');

  expect(screen.getByText('vs Wonju DB')).toBeVisible();
  expect(screen.getByText('D-2')).toBeVisible();
  expect(screen.getByText('No games logged yet')).toBeVisible();
});

test('logging a win shows a WIN ticket and a win rate of 100.0%', async () => {
  await launchApp({ fixtures: [buildFixture()] });

  await openNewForm();
  await enterText('Companions', 'Mina');
  await pressButton('Add companion');
  await enterText('Food', 'tteokbokki');
  await pressButton('Add food');
  await pressButton('Save');

  expect(await screen.findByText('WIN')).toBeVisible();
  expect(screen.getByText('Mina')).toBeVisible();
  expect(screen.getByText('tteokbokki')).toBeVisible();
  await pressButton('Back');
  expect(screen.getByText('100.0%')).toBeVisible();
});

test('a game cheering for another team is listed and leaves the win rate unchanged', async () => {
  const otherFixture = buildFixture({ date: '2027-01-02', homeTeamId: 'sk', awayTeamId: 'lg' });
  await launchApp({ fixtures: [otherFixture], attendances: [buildStoredAttendance()] });

  await openNewForm('2027-01-02', /^SK vs LG/);
  await pressControl('radio', 'Changwon LG Sakers');
  await pressButton('Save');
  await screen.findByText('LOSS');
  await pressButton('Back');

  expect(screen.getByLabelText('My win rate 100.0%, 1–0')).toBeVisible();
  await openTab('Records');
  expect(screen.getByLabelText('Sat, Jan 2, 2027, SK vs LG, 100–64, LOSS')).toBeVisible();
});

test('a logged fixture cannot be selected again', async () => {
  await launchApp({ fixtures: [buildFixture()], attendances: [buildStoredAttendance()] });

  await openNewForm();

  expect(screen.getByRole('button', { name: /Already logged/ })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a food with 3 wins, against 1-3 without it, is the lucky food', async () => {
  const attendances = buildAttendanceHistory([
    ...Array(3).fill({ result: 'win', foodIds: ['X'] }),
    { result: 'win' },
    ...Array(3).fill({ result: 'loss' }),
  ]);
  await launchApp({ attendances });

  await openTab('Stats');

  expect(screen.getByLabelText('Lucky food: X, 3–0')).toBeVisible();
});

test('offline with no cache, Add game shows the retry message', async () => {
  const device = await createDevice({ fixtures: [buildFixture()] });
  device.server.setReachable(false);
  await renderApp(device);

  await pressButton('Add game');

  expect(await screen.findByText("Couldn't load the games")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
