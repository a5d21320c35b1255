import { loadWithNotifee } from './support/loadWithNotifee';

const RESULT = { fixtureId: 'game-1', channelName: 'Results', title: 'WIN!', body: '100 : 64' };
const PRESS_DETAIL = { notification: { data: { resultFixtureId: 'game-1' } } };
const PRESS_EVENT = { type: 1, detail: PRESS_DETAIL };
const DISMISS_EVENT = { type: 0, detail: PRESS_DETAIL };

const loadNotifications = (platform = 'android') =>
  loadWithNotifee(platform, () =>
    require('../../../mobile/src/services/notifications').createNotifications(),
  );

/** Subscribes, waits for the initial notification, and returns the growing list of pressed ids. */
const collectPresses = async ({ service, nativeNotifee }) => {
  const fixtureIds = [];
  service.subscribe((fixtureId) => fixtureIds.push(fixtureId));
  await nativeNotifee.getInitialNotification.mock.results[0].value;
  return fixtureIds;
};

test.each([
  ['not determined', -1, false],
  ['denied', 0, false],
  ['authorized', 1, true],
  ['provisional', 2, true],
])('hasPermission follows the status %s', async (_title, authorizationStatus, expected) => {
  const { service, nativeNotifee } = loadNotifications('ios');
  nativeNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await service.hasPermission()).toBe(expected);
});

test('a refused prompt resolves to false', async () => {
  const { service, nativeNotifee } = loadNotifications();
  nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus: 0 });

  expect(await service.requestPermission()).toBe(false);
});

test('an Android result is public and opens the app', async () => {
  const { service, nativeNotifee } = loadNotifications();

  await service.showResult(RESULT);

  expect(nativeNotifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'WIN!',
    android: { channelId: 'results', visibility: 1, pressAction: { launchActivity: 'default' } },
  });
});

test.each(['android', 'ios'])('pressing a result on %s reports its fixture', async (platform) => {
  const harness = loadNotifications(platform);
  const fixtureIds = await collectPresses(harness);
  await harness.service.showResult(RESULT);
  const [notification] = harness.nativeNotifee.displayNotification.mock.lastCall;

  harness.emitForegroundEvent({ ...PRESS_EVENT, detail: { notification } });

  expect(fixtureIds).toEqual(['game-1']);
});

test('a background press waits for the listener', async () => {
  const harness = loadNotifications();

  await harness.emitBackgroundEvent(PRESS_EVENT);

  expect(await collectPresses(harness)).toEqual(['game-1']);
});

test('the press that started the app is reported', async () => {
  const harness = loadNotifications();
  harness.nativeNotifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);

  expect(await collectPresses(harness)).toEqual(['game-1']);
});

test('a press that arrives as an event and as the initial notification is reported once', async () => {
  const harness = loadNotifications();
  harness.nativeNotifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  await harness.emitBackgroundEvent(PRESS_EVENT);

  expect(await collectPresses(harness)).toEqual(['game-1']);
});

test.each([
  ['a dismissed result', DISMISS_EVENT],
  ['a pressed live score', { ...PRESS_EVENT, detail: { notification: { id: 'liveScore' } } }],
])('%s is not reported', async (_title, event) => {
  const harness = loadNotifications();

  await harness.emitBackgroundEvent(event);

  expect(await collectPresses(harness)).toEqual([]);
});
