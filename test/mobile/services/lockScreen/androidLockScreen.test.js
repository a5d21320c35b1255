import { HOUR_MS, MINUTE_MS } from '@buzzerlog/common/kstDate';
import { buildTestContent, buildTipoffContent } from '../../support/gameDay';
import { loadWithNotifee } from '../support/loadWithNotifee';

const DATA_SYNC_SERVICE_TYPE = 1;
const EXACT_WHILE_IDLE_ALARM_TYPE = 3;
const STOP_EVENT = { type: 2, detail: { notification: { id: 'liveScore' } } };

const loadLockScreen = () => {
  const harness = loadWithNotifee('android', () =>
    require('../../../../mobile/src/services/lockScreen/lockScreen.android').createLockScreen(),
  );
  const tasks = { onStart: jest.fn(), onStop: jest.fn() };
  harness.service.registerTasks(tasks);
  const readNotification = () => harness.nativeNotifee.displayNotification.mock.lastCall[0];
  return { ...harness, ...tasks, readNotification };
};

/** Starts the service from the open app, then locks the phone. */
const startService = async () => {
  const harness = loadLockScreen();
  await harness.service.showScore(buildTestContent());
  const serviceRun = harness.runServiceTask(harness.readNotification());
  harness.enterBackground();
  return { ...harness, serviceRun };
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T20:10:00+09:00') }));
afterEach(() => jest.useRealTimers());

test('the score is a public, ongoing dataSync service with a Stop action', async () => {
  const { readNotification } = await startService();

  expect(readNotification()).toMatchObject({
    title: 'Jung Kwan Jang 54 : 50 Samsung',
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [DATA_SYNC_SERVICE_TYPE],
      ongoing: true,
      visibility: 1,
      actions: [{ title: 'Stop' }],
    },
  });
});

test('the service reports its fixture when it starts', async () => {
  const { onStart } = await startService();

  expect(onStart).toHaveBeenCalledWith('20270108-jkj-samsung');
});

test('a running service takes updates in the background', async () => {
  const { service, readNotification } = await startService();

  await service.showScore(buildTestContent({ homeScore: 57 }));

  expect(readNotification().title).toBe('Jung Kwan Jang 57 : 50 Samsung');
});

test('the service does not start from the background', async () => {
  const { service, nativeNotifee, enterBackground } = loadLockScreen();
  enterBackground();

  expect(await service.showScore(buildTestContent())).toBe(false);
  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
});

test('the score turns stale after 10 minutes of silence', async () => {
  const { readNotification } = await startService();

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(readNotification().body).toBe('Q3 · 04:12 · stale');
});

test('a new report postpones the stale mark', async () => {
  const { service, readNotification } = await startService();
  await jest.advanceTimersByTimeAsync(8 * MINUTE_MS);

  await service.showScore(buildTestContent({ reportedAt: '2027-01-08T20:18:00+09:00' }));
  await jest.advanceTimersByTimeAsync(9 * MINUTE_MS);

  expect(readNotification().body).toBe('Q3 · 04:12');
});

test('hideScore ends the service without reporting a stop', async () => {
  const { service, serviceRun, nativeNotifee, onStop } = await startService();

  await service.hideScore();
  await serviceRun;

  expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(onStop).not.toHaveBeenCalled();
});

test('the Stop action ends the service and reports it', async () => {
  const { emitBackgroundEvent, serviceRun, onStop } = await startService();

  await emitBackgroundEvent(STOP_EVENT);
  await serviceRun;

  expect(onStop).toHaveBeenCalledTimes(1);
});

test('a run ends after three hours', async () => {
  const { serviceRun, onStop } = await startService();
  await jest.advanceTimersByTimeAsync(3 * HOUR_MS - 1);
  expect(onStop).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  await serviceRun;

  expect(onStop).toHaveBeenCalledTimes(1);
});

test('an exact alarm starts the service at tip-off', async () => {
  const { service, nativeNotifee } = loadLockScreen();

  await service.scheduleStart(buildTipoffContent('2027-01-10'));

  expect(nativeNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'liveScore', android: { asForegroundService: true } },
    {
      timestamp: Date.parse('2027-01-10T19:00:00+09:00'),
      alarmManager: { type: EXACT_WHILE_IDLE_ALARM_TYPE },
    },
  ]);
});

test('without exact alarms, tip-off shows a reminder', async () => {
  const { service, nativeNotifee } = loadLockScreen();
  nativeNotifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });

  await service.scheduleStart(buildTipoffContent('2027-01-10'));

  const [notification, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
  expect(notification.android.asForegroundService).toBe(false);
  expect(trigger.alarmManager).toBeUndefined();
});

test.each([
  ['null', null],
  ['a past tip-off', buildTipoffContent('2027-01-08')],
])('scheduling %s only cancels both triggers', async (_title, content) => {
  const { service, nativeNotifee } = loadLockScreen();

  await service.scheduleStart(content);

  const cancelledIds = nativeNotifee.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids);
  expect(cancelledIds).toEqual([['liveScore'], ['tipoffReminder']]);
  expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a blocked channel is not allowed', async () => {
  const { service, nativeNotifee } = loadLockScreen();
  nativeNotifee.isChannelBlocked.mockResolvedValue(true);

  expect(await service.isAllowed()).toBe(false);
});

test('isAllowed is false without notification permission', async () => {
  const { service, nativeNotifee } = loadLockScreen();
  nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

  expect(await service.isAllowed()).toBe(false);
});
