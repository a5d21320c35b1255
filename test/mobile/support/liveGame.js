import { act, waitFor } from '@testing-library/react-native';
import { createRuntime } from '../../../mobile/src/createRuntime';
import { updateLiveScore } from '../../../mobile/src/features/liveScore/liveScoreThunks';
import { createSignedInDevice } from './accountTestData';
import { renderApp } from './renderApp';
import { buildFixture } from './testData';

// Every game here is on this date, and a `time` is `HH:mm` KST on it.
const DATE = '2027-01-08';

export const toDateTime = (time) => `${DATE}T${time}:00+09:00`;

/** Overrides for a game without my team, jkj. */
export const OTHER_TEAMS = { homeTeamId: 'sk', awayTeamId: 'lg' };

export const buildScheduledGame = (overrides) =>
  buildFixture({ date: DATE, status: 'scheduled', ...overrides });

/** By default jkj 54-50 samsung, with 04:12 left in the third quarter. */
export const buildLiveGame = ({ time = '20:10', ...overrides } = {}) =>
  buildFixture({
    date: DATE,
    status: 'live',
    homeScore: 54,
    awayScore: 50,
    quarter: 3,
    gameClock: '04:12',
    reportedAt: toDateTime(time),
    ...overrides,
  });

/** By default jkj 100-64 samsung. */
export const buildFinalGame = (overrides) => buildFixture({ date: DATE, ...overrides });

/** A signed-in phone with both game-day switches on. Other options are `createSignedInDevice`'s. */
const createGameDayDevice = ({ time = '20:10', settings, ...options } = {}) =>
  createSignedInDevice({
    fixtures: [buildLiveGame()],
    now: toDateTime(time),
    settings: { liveOn: true, resultPushOn: true, ...settings },
    ...options,
  });

/** Starts the app, and waits for its calls to the lock screen and the gateway. */
export const openApp = async (device) => {
  const { store } = await renderApp(device);
  await act(() => store.dispatch(updateLiveScore()));
  return { ...device, store };
};

export const launchGameDay = async (options) => openApp(await createGameDayDevice(options));

/** A phone that has cached the schedule, in a new process that has not loaded its state. */
export const createClosedDevice = async (options) => {
  const device = await createGameDayDevice(options);
  await device.services.backgroundRefresh.runTask();
  createRuntime(device.services);
  return device;
};

export const pushFixture = ({ services }, fixture) =>
  act(() => services.pushGateway.emitFixture(fixture));

export const advanceClock = ({ services }, time) => {
  services.clock.setNow(toDateTime(time));
  return act(() => services.clock.runTask());
};

/** Returns the lock screen's text, such as `SK 54 : 50 LG, Q3 · 04:12`, or null. */
export const readLockScreen = ({ services }) => {
  const notification = services.lockScreen.shownContent?.notification;
  return notification ? `${notification.title}, ${notification.body}` : null;
};

export const waitForLockScreen = (device, expectedText) =>
  waitFor(() => expect(readLockScreen(device)).toBe(expectedText));

export const readResultTitles = ({ services }) =>
  services.notifications.shownResults.map(({ title }) => title);
