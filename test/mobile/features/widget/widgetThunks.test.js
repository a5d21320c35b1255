import { createRuntime } from '../../../../mobile/src/createRuntime';
import { refreshFixtures } from '../../../../mobile/src/features/fixture/fixtureThunks';
import { updateSettings } from '../../../../mobile/src/features/settings/settingsSlice';
import { updateWidget } from '../../../../mobile/src/features/widget/widgetThunks';
import { createDevice } from '../../support/createDevice';
import { readWidgetEntry, waitForWidgetEntry } from '../../support/gameDay';
import { startRuntime } from '../../support/startRuntime';
import { buildFixture, HOME_LOSS } from '../../support/testData';

const buildSchedule = (overrides) => [
  buildFixture({ date: '2027-01-08', ...overrides }),
  buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' }),
];

/** Caches the schedule and writes the widget at noon on game day. */
const startGameDay = async (overrides) => {
  const device = await createDevice({
    fixtures: buildSchedule({ status: 'scheduled', ...overrides }),
  });
  const store = await startRuntime(device);
  await store.dispatch(refreshFixtures());
  await store.dispatch(updateWidget());
  return { ...device, store };
};

/** Runs the OS's widget update in a new process, and returns the paths that it requested. */
const runHeadlessUpdate = async ({ services, server }, dateTime) => {
  const requestCount = server.requests.length;
  services.clock.setNow(dateTime);
  createRuntime(services);
  await services.widget.runTask();
  return server.requests.slice(requestCount).map(({ path }) => path);
};

describe('while the app runs', () => {
  test("a team change shows that team's next game", async () => {
    const device = await startGameDay();

    await device.store.dispatch(updateSettings({ myTeamId: 'db' }));

    await waitForWidgetEntry(device, { headline: 'D-2', title: 'vs Jung Kwan Jang' });
  });

  test('a language change translates the widget', async () => {
    const device = await startGameDay();

    await device.store.dispatch(updateSettings({ language: 'ko' }));

    await waitForWidgetEntry(device, { title: '삼성전', detail: '1월 8일 (금) · 19:00' });
  });

  test('a postponed next game gives way to the one after it', async () => {
    const device = await startGameDay();
    device.server.setFixtures(buildSchedule({ status: 'postponed' }));

    await device.store.dispatch(refreshFixtures());

    await waitForWidgetEntry(device, { headline: 'D-2', title: 'vs DB' });
  });

  test('a live score leaves the timeline unchanged and writes nothing', async () => {
    const { server, services, store } = await startGameDay();
    services.widget.writeTimeline.mockClear();
    server.setFixtures(buildSchedule({ status: 'live' }));

    await store.dispatch(refreshFixtures());
    await store.dispatch(updateWidget());

    expect(services.widget.writeTimeline).not.toHaveBeenCalled();
  });

  test('a failed write is retried at the next update', async () => {
    const device = await createDevice();
    const store = await startRuntime(device);
    device.services.widget.writeTimeline.mockRejectedValueOnce(new Error('disk full'));

    await store.dispatch(updateWidget());
    await store.dispatch(updateWidget());

    expect(readWidgetEntry(device).title).toBe('Open BuzzerLog');
  });
});

describe('without opening the app', () => {
  test.each([
    ['a win', {}, 'WIN!'],
    ['a loss', HOME_LOSS, 'D-2'],
  ])('the update after %s shows its outcome', async (_title, overrides, expectedHeadline) => {
    const device = await startGameDay();
    device.server.setFixtures(buildSchedule(overrides));

    await runHeadlessUpdate(device, '2027-01-08T21:10:00+09:00');

    expect(readWidgetEntry(device).headline).toBe(expectedHeadline);
  });

  test('a win that ends at 00:07 appears after midnight', async () => {
    const tipoff = '2027-01-08T22:00:00+09:00';
    const device = await startGameDay({ tipoff });
    device.server.setFixtures(buildSchedule({ tipoff, endedAt: '2027-01-09T00:07:00+09:00' }));

    await runHeadlessUpdate(device, '2027-01-09T00:30:00+09:00');

    expect(readWidgetEntry(device).headline).toBe('WIN!');
  });

  test('"WIN!" stays when a later update is offline', async () => {
    const device = await startGameDay();
    device.server.setFixtures(buildSchedule({ status: 'final' }));
    await runHeadlessUpdate(device, '2027-01-08T21:10:00+09:00');
    device.server.setReachable(false);

    await runHeadlessUpdate(device, '2027-01-08T21:40:00+09:00');

    expect(readWidgetEntry(device).headline).toBe('WIN!');
  });

  test('a failed result check keeps "D-DAY"', async () => {
    const device = await startGameDay();
    device.server.setReachable(false);

    await runHeadlessUpdate(device, '2027-01-08T21:10:00+09:00');

    expect(readWidgetEntry(device).headline).toBe('D-DAY');
  });

  test('an update before the game can end makes no request', async () => {
    const device = await startGameDay();

    expect(await runHeadlessUpdate(device, '2027-01-08T20:00:00+09:00')).toEqual([]);
  });

  test("an update late in the game reads only that day's fixtures", async () => {
    const device = await startGameDay();
    device.server.setFixtures(buildSchedule({ status: 'live' }));

    expect(await runHeadlessUpdate(device, '2027-01-08T20:45:00+09:00')).toEqual([
      '/fixtures?date=2027-01-08',
    ]);
  });

  test('a failed storage read leaves the widget as it is', async () => {
    const device = await startGameDay();
    device.services.database.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));

    await runHeadlessUpdate(device, '2027-01-08T13:00:00+09:00');

    expect(readWidgetEntry(device).headline).toBe('D-DAY');
  });
});
