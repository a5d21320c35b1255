import { buildTestContent, buildTipoffContent } from '../../support/gameDay';
import { loadWithNotifee } from '../support/loadWithNotifee';

const loadLockScreen = () => {
  const bridge = { showScore: jest.fn(async () => true) };
  const harness = loadWithNotifee('ios', ({ NativeModules }) => {
    NativeModules.LiveScoreBridge = bridge;
    return require('../../../../mobile/src/services/lockScreen/lockScreen.ios').createLockScreen();
  });
  return { ...harness, bridge };
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00+09:00') }));
afterEach(() => jest.useRealTimers());

test('the bridge receives the scoreboard with its stale date', async () => {
  const { service, bridge } = loadLockScreen();

  await service.showScore(buildTestContent());

  expect(JSON.parse(bridge.showScore.mock.lastCall[0])).toMatchObject({
    fixtureId: '20270108-jkj-samsung',
    staleAt: Date.parse('2027-01-08T20:20:00+09:00'),
    scoreboard: { homeScore: 54, awayScore: 50 },
  });
});

test('a shown score replaces the tip-off reminder', async () => {
  const { service, nativeNotifee } = loadLockScreen();

  await service.showScore(buildTestContent());

  expect(nativeNotifee.cancelDisplayedNotification).toHaveBeenCalledWith('tipoffReminder');
});

test('a refused activity keeps the tip-off reminder', async () => {
  const { service, bridge, nativeNotifee } = loadLockScreen();
  bridge.showScore.mockResolvedValue(false);

  expect(await service.showScore(buildTestContent())).toBe(false);
  expect(nativeNotifee.cancelDisplayedNotification).not.toHaveBeenCalled();
});

test('tip-off shows a reminder', async () => {
  const { service, nativeNotifee } = loadLockScreen();

  await service.scheduleStart(buildTipoffContent('2027-01-08'));

  expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { body: 'Tip-off! Tap to follow the score on your lock screen.' },
    { timestamp: Date.parse('2027-01-08T19:00:00+09:00') },
  ]);
});
