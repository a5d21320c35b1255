import { render, screen } from '@testing-library/react-native';
import App from '../../../../mobile/App';
import { createRuntime } from '../../../../mobile/src/createRuntime';
import { createDevice } from '../../support/createDevice';
import { launchApp, restartApp } from '../../support/renderApp';
import {
  buildAttendanceHistory,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';
import { pressButton, pullToRefresh, resumeApp, setOnline } from '../../support/userActions';

const NEXT_FIXTURE = buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' });
const PENDING_ATTENDANCE = buildStoredAttendance(buildFixture({ status: 'scheduled' }));

const reconnectDevice = async (device) => {
  await setOnline(device, false);
  await setOnline(device, true);
};

test('game day starts at KST midnight on a device in Los Angeles', async () => {
  await launchApp({ fixtures: [NEXT_FIXTURE], now: '2027-01-09T07:00:00-08:00' });

  expect(screen.getByText('D-DAY')).toBeVisible();
});

test('the day count follows the date when the app returns to the foreground', async () => {
  const device = await launchApp({ fixtures: [NEXT_FIXTURE] });

  device.services.clock.setNow('2027-01-09T08:00:00+09:00');
  await resumeApp(device);

  expect(screen.getByText('D-1')).toBeVisible();
});

test('a postponed game is not the next game', async () => {
  await launchApp({
    fixtures: [buildFixture({ date: '2027-01-09', status: 'postponed' }), NEXT_FIXTURE],
  });

  expect(screen.getByText('vs Wonju DB')).toBeVisible();
});

test('the off-season Home says that no game is scheduled', async () => {
  await launchApp({ fixtures: [buildFixture()], now: '2027-08-15T12:00:00+09:00' });

  expect(screen.getByText('No upcoming games')).toBeVisible();
});

test('offline, Home shows the cached fixture and the offline tag', async () => {
  const device = await launchApp({ fixtures: [NEXT_FIXTURE] });

  device.server.setReachable(false);
  await restartApp(device);

  expect(screen.getByText('vs Wonju DB')).toBeVisible();
  expect(screen.getByText('offline')).toBeVisible();
});

test('Home lists the three latest tickets', async () => {
  await launchApp({ attendances: buildAttendanceHistory([{}, {}, {}, {}]) });

  const rowDates = screen.getAllByText(/^11\.\d$/).map((text) => text.props.children);

  expect(rowDates).toEqual(['11.4', '11.3', '11.2']);
});

test('the win rate is a dash without results', async () => {
  await launchApp({ attendances: [PENDING_ATTENDANCE] });

  expect(screen.getByLabelText('My win rate —, 0–0')).toBeVisible();
});

test('a pending result is refreshed when the app starts', async () => {
  const device = await createDevice({
    fixtures: [buildFixture()],
    attendances: [PENDING_ATTENDANCE],
  });

  render(<App runtime={createRuntime(device.services)} />);

  expect(await screen.findByText('100.0%')).toBeVisible();
});

test.each([
  ['a pull', pullToRefresh],
  ['a return to the foreground', resumeApp],
  ['a reconnect', reconnectDevice],
])('%s refreshes a pending result', async (_, triggerRefresh) => {
  const device = await launchApp({ attendances: [PENDING_ATTENDANCE] });
  device.server.setFixtures([buildFixture()]);

  await triggerRefresh(device);

  expect(await screen.findByText('100.0%')).toBeVisible();
});

test("the next game's card opens the calendar on its month", async () => {
  await launchApp({ fixtures: [NEXT_FIXTURE], now: '2026-12-30T12:00:00+09:00' });

  await pressButton(/vs Wonju DB/);

  expect(screen.getByRole('button', { name: 'January 2027' })).toBeVisible();
});

test("the off-season Home offers the latest season's summary", async () => {
  await launchApp({
    fixtures: [buildFixture()],
    attendances: [buildStoredAttendance(), ...buildAttendanceHistory([{}, {}], '2025-11-01')],
    now: '2027-08-15T12:00:00+09:00',
  });

  await pressButton(/2026-27 in one image/);

  expect(screen.getByRole('heading', { name: 'Season summary' })).toBeVisible();
});
