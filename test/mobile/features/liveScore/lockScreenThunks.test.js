import { act, screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '../../../../mobile/src/features/settings/settingsSlice';
import {
  advanceClock,
  buildLiveGame,
  buildScheduledGame,
  createClosedDevice,
  launchGameDay,
  openApp,
  OTHER_TEAMS,
  pushFixture,
  readLockScreen,
  toDateTime,
  waitForLockScreen,
} from '../../support/liveGame';
import { setSwitch } from '../../support/settingsActions';
import { pressButton } from '../../support/userActions';

const BEFORE_TIPOFF = { fixtures: [buildScheduledGame()], time: '12:00' };

const readTriggerFixtureId = ({ services }) => services.lockScreen.scheduledContent?.fixtureId;

const fireTipoffAlarm = ({ services }) => {
  services.clock.setNow(toDateTime('19:00'));
  return services.lockScreen.fireTipoffAlarm();
};

const launchAndPressStop = async () => {
  const device = await launchGameDay();
  await act(() => device.services.lockScreen.pressStop());
  return device;
};

describe('the tip-off trigger', () => {
  test('is set for the game after the live one', async () => {
    const device = await launchGameDay({
      fixtures: [buildLiveGame(), buildScheduledGame({ date: '2027-01-10' })],
    });

    expect(readTriggerFixtureId(device)).toBe('20270110-jkj-samsung');
  });

  test.each([
    ['follows a team change', { myTeamId: 'sk' }, '20270108-sk-lg'],
    ['is cancelled when Live score is turned off', { liveOn: false }, undefined],
  ])('%s', async (title, changes, expectedFixtureId) => {
    const device = await launchGameDay({
      fixtures: [buildScheduledGame(), buildScheduledGame(OTHER_TEAMS)],
      time: '12:00',
    });

    await act(() => device.store.dispatch(updateSettings(changes)));

    await waitFor(() => expect(readTriggerFixtureId(device)).toBe(expectedFixtureId));
  });

  test('keeps a game that is still scheduled shown and watched, with the app closed', async () => {
    const device = await createClosedDevice(BEFORE_TIPOFF);

    await fireTipoffAlarm(device);

    expect(readLockScreen(device)).toBe('Jung Kwan Jang vs Samsung, Tip-off');
    expect(device.services.pushGateway.fixtureId).toBe('20270108-jkj-samsung');
  });

  test('stops its service if the stored state cannot be read', async () => {
    const device = await createClosedDevice(BEFORE_TIPOFF);
    device.services.database.getAllKeys.mockRejectedValue(new Error('database is locked'));

    await fireTipoffAlarm(device);

    expect(readLockScreen(device)).toBe(null);
  });
});

describe('after Stop', () => {
  test('a new score appears only on Home', async () => {
    const device = await launchAndPressStop();

    await pushFixture(device, buildLiveGame({ homeScore: 57 }));

    expect(readLockScreen(device)).toBe(null);
    expect(screen.getByText('57')).toBeOnTheScreen();
  });

  test('a restart does not show the game again', async () => {
    const device = await launchAndPressStop();

    screen.unmount();

    expect(readLockScreen(await openApp(device))).toBe(null);
  });

  test('switching Live score off and on shows the game again', async () => {
    const device = await launchAndPressStop();

    await pressButton('Settings');
    await setSwitch('Live score', false);
    await setSwitch('Live score', true);

    await waitForLockScreen(device, 'Jung Kwan Jang 54 : 50 Samsung, Q3 · 04:12');
  });

  test('"Show on lock screen" shows the game again', async () => {
    const device = await launchAndPressStop();

    await pressButton('Show on lock screen');

    await waitForLockScreen(device, 'Jung Kwan Jang 54 : 50 Samsung, Q3 · 04:12');
  });
});

test.each([
  ['refuses', async () => false],
  ['fails', () => Promise.reject(new Error('SHOW_FAILED'))],
])('a score that the OS %s to show is shown at the next clock tick', async (title, showScore) => {
  const device = await launchGameDay();
  device.services.lockScreen.showScore
    .mockImplementationOnce(showScore)
    .mockImplementationOnce(showScore);
  await pushFixture(device, buildLiveGame({ homeScore: 57 }));

  await advanceClock(device, '20:11');

  expect(readLockScreen(device)).toBe('Jung Kwan Jang 57 : 50 Samsung, Q3 · 04:12');
});

test('an unchanged score is not sent to the OS again', async () => {
  const device = await launchGameDay();

  await advanceClock(device, '20:11');

  expect(device.services.lockScreen.showScore).toHaveBeenCalledTimes(1);
});

test('the lock screen follows a language change', async () => {
  const device = await launchGameDay();

  await act(() => device.store.dispatch(updateSettings({ language: 'ko' })));

  await waitForLockScreen(device, '정관장 54 : 50 삼성, 3쿼터 · 04:12');
});

test('without permission the score appears only on Home', async () => {
  const device = await launchGameDay();
  device.services.lockScreen.isAllowed.mockResolvedValue(false);

  await advanceClock(device, '20:11');

  expect(readLockScreen(device)).toBe(null);
  expect(screen.getByText('LIVE')).toBeOnTheScreen();
});
