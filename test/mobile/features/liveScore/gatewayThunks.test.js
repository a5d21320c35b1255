import { act, screen, waitFor } from '@testing-library/react-native';
import {
  advanceClock,
  buildFinalGame,
  buildLiveGame,
  buildScheduledGame,
  launchGameDay,
  openApp,
  readLockScreen,
} from '../../support/liveGame';
import { setSwitch } from '../../support/settingsActions';
import { openTab, pressButton } from '../../support/userActions';

const RESULTS_ONLY = { settings: { liveOn: false } };

const turnResultsOff = async () => {
  await pressButton('Settings');
  await setSwitch('Result notifications', false);
};

test('with both switches off the app does not connect', async () => {
  const { services } = await launchGameDay({ settings: { liveOn: false, resultPushOn: false } });

  expect(services.pushGateway.connect).not.toHaveBeenCalled();
});

test('with only results on, the backend is not told a game', async () => {
  const { services } = await launchGameDay(RESULTS_ONLY);

  expect(services.pushGateway.startLive).not.toHaveBeenCalled();
});

test('pushToken is random and differs from installId', async () => {
  const { services } = await launchGameDay();
  const { installId } = JSON.parse(services.database.textsByKey.get('usage'));

  expect(services.pushGateway.pushToken).toMatch(/^[0-9a-f-]{36}$/);
  expect(services.pushGateway.pushToken).not.toBe(installId);
});

test('confirmed requests are not repeated', async () => {
  const device = await launchGameDay();
  const { connect, register, startLive } = device.services.pushGateway;

  await advanceClock(device, '20:11');

  expect([connect, register, startLive].map(({ mock }) => mock.calls.length)).toEqual([1, 1, 1]);
});

test('a failed watch request is repeated at the next clock tick', async () => {
  const device = await launchGameDay({ fixtures: [buildScheduledGame()], time: '18:59' });
  device.services.pushGateway.startLive.mockRejectedValueOnce(new Error('timeout'));
  await advanceClock(device, '19:00');

  await advanceClock(device, '19:01');

  expect(device.services.pushGateway.fixtureId).toBe('20270108-jkj-samsung');
});

test('turning the last switch off deletes the registration and disconnects', async () => {
  const { services } = await launchGameDay(RESULTS_ONLY);

  await turnResultsOff();

  await waitFor(() =>
    expect(services.pushGateway).toMatchObject({ pushToken: null, sessionToken: null }),
  );
});

test('a failed deletion of the registration is repeated after a restart', async () => {
  const device = await launchGameDay(RESULTS_ONLY);
  const { pushGateway } = device.services;
  pushGateway.unregister.mockRejectedValueOnce(new Error('timeout'));
  await turnResultsOff();
  expect(pushGateway.pushToken).not.toBe(null);

  screen.unmount();
  await openApp(device);

  expect(pushGateway.pushToken).toBe(null);
});

test('a reconnect in mid-game shows the score that the socket missed', async () => {
  const device = await launchGameDay();
  device.server.setFixtures([buildLiveGame({ homeScore: 70, quarter: 4 })]);

  await act(() => device.services.pushGateway.emitConnect());

  expect(readLockScreen(device)).toBe('Jung Kwan Jang 70 : 50 Samsung, Q4 · 04:12');
});

test('a reconnect after the final buzzer ends the live score', async () => {
  const device = await launchGameDay();
  device.server.setFixtures([buildFinalGame()]);

  await act(() => device.services.pushGateway.emitConnect());

  expect(readLockScreen(device)).toBe(null);
});

test('a refusal of the current token signs the user out', async () => {
  const { services, user } = await launchGameDay();

  await act(() => services.pushGateway.emitRefusal(user.token));
  await openTab('Friends');

  expect(screen.getByRole('button', { name: 'Sign in to compete' })).toBeOnTheScreen();
});

test('a refusal of an earlier token keeps the connection', async () => {
  const { services, user } = await launchGameDay();

  await act(() => services.pushGateway.emitRefusal('earlier-token'));

  expect(services.pushGateway.sessionToken).toBe(user.token);
});
