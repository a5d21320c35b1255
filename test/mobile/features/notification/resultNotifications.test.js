import { act, screen, waitFor } from '@testing-library/react-native';
import { createRuntime } from '../../../../mobile/src/createRuntime';
import { createDevice } from '../../support/createDevice';
import {
  buildFinalGame,
  buildLiveGame,
  createClosedDevice,
  launchGameDay,
  openApp,
  OTHER_TEAMS,
  pushFixture,
  readResultTitles,
  toDateTime,
} from '../../support/liveGame';
import { buildFixture, buildStoredAttendance, HOME_LOSS } from '../../support/testData';
import { pullToRefresh } from '../../support/userActions';

const LOGGED = { attendances: [buildStoredAttendance(buildLiveGame())] };

const launchAndPush = async (options, fixture = buildFinalGame()) => {
  const device = await launchGameDay(options);
  await pushFixture(device, fixture);
  return device;
};

test.each([
  [
    'a win',
    {},
    {},
    'Jung Kwan Jang won!',
    'Jung Kwan Jang 100 : 64 Samsung · Were you there? Log it.',
  ],
  [
    'a logged loss',
    LOGGED,
    HOME_LOSS,
    'Jung Kwan Jang lost',
    'Jung Kwan Jang 70 : 80 Samsung · See your ticket.',
  ],
  [
    'a win in Korean',
    { language: 'ko' },
    {},
    '정관장 승리!',
    '정관장 100 : 64 삼성 · 직관했다면 기록해 보세요.',
  ],
])('%s is notified with its score', async (name, options, overrides, title, body) => {
  const { services } = await launchAndPush(options, buildFinalGame(overrides));

  expect(services.notifications.shownResults).toMatchObject([{ title, body }]);
});

test('a result that the socket missed is notified at the next refresh', async () => {
  const device = await launchGameDay();
  device.server.setFixtures([buildFinalGame()]);

  await pullToRefresh();

  await waitFor(() => expect(readResultTitles(device)).toEqual(['Jung Kwan Jang won!']));
});

test('a pushed result of a game that is not cached is notified', async () => {
  const device = await launchGameDay({ fixtures: [] });
  device.server.setFixtures([buildFinalGame()]);

  await pushFixture(device, buildFinalGame());

  expect(readResultTitles(device)).toEqual(['Jung Kwan Jang won!']);
});

describe('once per game', () => {
  test('a second event does not notify again', async () => {
    const device = await launchAndPush();

    await pushFixture(device, buildFinalGame({ homeScore: 101 }));

    expect(readResultTitles(device)).toHaveLength(1);
  });

  test('a refresh after a restart does not notify again', async () => {
    const device = await launchAndPush();
    device.server.setFixtures([buildFinalGame()]);

    createRuntime(device.services);
    await device.services.backgroundRefresh.runTask();

    expect(readResultTitles(device)).toHaveLength(1);
  });
});

describe('nothing is notified', () => {
  test("for other teams' results", async () => {
    expect(
      readResultTitles(
        await launchAndPush(
          { fixtures: [buildLiveGame(OTHER_TEAMS)] },
          buildFinalGame(OTHER_TEAMS),
        ),
      ),
    ).toEqual([]);
  });

  test('with the switch off', async () => {
    expect(readResultTitles(await launchAndPush({ settings: { resultPushOn: false } }))).toEqual(
      [],
    );
  });

  test('more than 12 hours after tip-off', async () => {
    expect(readResultTitles(await launchAndPush({ now: '2027-01-09T07:01:00+09:00' }))).toEqual([]);
  });

  test('while signed out', async () => {
    const device = await createDevice({
      fixtures: [buildFinalGame()],
      now: toDateTime('21:00'),
      settings: { resultPushOn: true },
    });
    createRuntime(device.services);

    await device.services.backgroundRefresh.runTask();

    expect(readResultTitles(device)).toEqual([]);
  });

  test('without permission', async () => {
    const device = await launchGameDay();
    device.services.notifications.setPermission(false);

    await pushFixture(device, buildFinalGame());

    expect(readResultTitles(device)).toEqual([]);
  });

  test('after an import of old seasons', async () => {
    const device = await launchGameDay({ fixtures: [] });
    device.server.setFixtures(
      ['2024-11-02', '2025-11-02', '2027-01-07'].map((date) => buildFixture({ date })),
    );

    await act(() => device.services.backgroundRefresh.runTask());

    expect(readResultTitles(device)).toEqual([]);
  });
});

test.each([
  ['a logged game opens its ticket', LOGGED, 'Ticket'],
  ['another game opens Add game for it', {}, 'Add game'],
])('pressing the result of %s', async (title, options, expectedHeading) => {
  const { services } = await launchAndPush(options);

  await act(async () => services.notifications.pressResult('20270108-jkj-samsung'));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  expect(screen.getByText('100')).toBeOnTheScreen();
});

test('a press that starts the app opens the ticket', async () => {
  const device = await createClosedDevice({ ...LOGGED, fixtures: [buildFinalGame()] });
  device.services.notifications.pressResult('20270108-jkj-samsung');

  await openApp(device);

  expect(await screen.findByRole('heading', { name: 'Ticket' })).toBeOnTheScreen();
});
