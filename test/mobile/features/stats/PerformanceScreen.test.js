import { screen } from '@testing-library/react-native';
import { createDevice } from '../../support/createDevice';
import { renderApp } from '../../support/renderApp';
import { openTab, pressButton } from '../../support/userActions';
import { launchStats } from './support/launchStats';
import { buildResultHistory } from './support/statsTestData';

const TEAM_HISTORY = buildResultHistory('WWLL');
const FIXTURES = TEAM_HISTORY.map(({ fixture }) => fixture);
const ATTENDANCES = TEAM_HISTORY.slice(0, 3);

const openWithoutCache = async () => {
  const device = await createDevice({ attendances: ATTENDANCES, fixtures: FIXTURES });
  device.server.setReachable(false);
  await renderApp(device);
  await openTab('Stats');
  await pressButton(/My form/);
  return device;
};

test("my win rate stands beside the team's", async () => {
  await launchStats(ATTENDANCES, FIXTURES);

  await pressButton(/My form/);

  expect(screen.getByLabelText('With me there, 2–1, 66.7%')).toBeVisible();
  expect(screen.getByLabelText('Anyang Jung Kwan Jang, 2–2, 50.0%')).toBeVisible();
  expect(screen.getByText('+16.7 pts')).toBeVisible();
});

test("without the season in the cache, a message replaces the team's rate", async () => {
  await openWithoutCache();

  expect(screen.getByText("Your team's results aren't loaded yet")).toBeVisible();
});

test("Retry loads the team's rate", async () => {
  const { server } = await openWithoutCache();
  server.setReachable(true);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Anyang Jung Kwan Jang, 2–2, 50.0%')).toBeVisible();
});

test('an all-time streak continues across seasons', async () => {
  await launchStats([...buildResultHistory('W', { firstDate: '2026-04-01' }), ...ATTENDANCES]);

  await pressButton(/My form/);

  expect(
    screen.getByLabelText('Longest win streak, 3 wins, Apr 1, 2026 – Nov 2, 2026'),
  ).toBeVisible();
});

test('the recent results are the last ten, oldest first', async () => {
  await launchStats(buildResultHistory('LLWWWWWWWWWL'));

  await pressButton(/My form/);

  expect(screen.getByLabelText(/^Last 10 games/)).toHaveTextContent(/firstWWWWWWWWWL$/);
});
