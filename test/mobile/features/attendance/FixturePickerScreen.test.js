import { screen } from '@testing-library/react-native';
import { launchApp, restartApp } from '../../support/renderApp';
import { buildFixture } from '../../support/testData';
import { chooseDate, pressButton } from '../../support/userActions';

const FIXTURES = [buildFixture(), buildFixture({ date: '2013-02-01', awayTeamId: 'db' })];

test("Add game opens on my team's latest game", async () => {
  await launchApp({
    fixtures: [...FIXTURES, buildFixture({ date: '2027-01-10', status: 'scheduled' })],
  });

  await pressButton('Add game');

  expect(screen.getByRole('heading', { name: 'Thu, Dec 31, 2026' })).toBeVisible();
});

test('a cached season is listed offline', async () => {
  const device = await launchApp({ fixtures: FIXTURES });
  device.server.setReachable(false);
  await restartApp(device);

  await pressButton('Add game');

  expect(screen.getByRole('button', { name: /^Jung Kwan Jang vs Samsung/ })).toBeEnabled();
});

test("an earlier season is fetched on demand, with the clubs' names in that season", async () => {
  await launchApp({ fixtures: FIXTURES });

  await pressButton('Add game');
  await chooseDate('2013-02-01');

  expect(await screen.findByRole('button', { name: /^KGC vs Dongbu/ })).toBeVisible();
});

test('Retry lists the games once the backend is reachable', async () => {
  const device = await launchApp({ fixtures: FIXTURES });
  device.server.setReachable(false);
  await pressButton('Add game');
  await chooseDate('2013-02-01');
  await screen.findByText("Couldn't load the games");

  device.server.setReachable(true);
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: /^KGC vs Dongbu/ })).toBeVisible();
});

test('a date in a season that the backend lacks has no games', async () => {
  await launchApp({ fixtures: FIXTURES });

  await pressButton('Add game');
  await chooseDate('2019-12-25');

  expect(await screen.findByText('No games on this day')).toBeVisible();
});

test('a past game without a score is listed as "Result pending"', async () => {
  await launchApp({ fixtures: [buildFixture({ status: 'scheduled' })] });

  await pressButton('Add game');

  expect(screen.getByText('Result pending')).toBeVisible();
});
