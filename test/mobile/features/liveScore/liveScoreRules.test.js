import { waitFor } from '@testing-library/react-native';
import { confirmSignOut } from '../../support/accountActions';
import { createDevice } from '../../support/createDevice';
import {
  advanceClock,
  buildFinalGame,
  buildLiveGame,
  buildScheduledGame,
  launchGameDay,
  openApp,
  OTHER_TEAMS,
  pushFixture,
  readLockScreen,
  toDateTime,
  waitForLockScreen,
} from '../../support/liveGame';
import { setSwitch } from '../../support/settingsActions';
import { buildStoredAttendance } from '../../support/testData';
import { pressButton } from '../../support/userActions';

const MY_TEAM_SCORE = 'Jung Kwan Jang 54 : 50 Samsung, Q3 · 04:12';
const OTHER_SCORE = 'SK 54 : 50 LG, Q3 · 04:12';
const OTHER_ATTENDANCE = buildStoredAttendance(buildScheduledGame(OTHER_TEAMS), {
  cheeredTeamId: 'sk',
});

const launchWithTwoGames = (loggedGame = buildLiveGame(OTHER_TEAMS)) =>
  launchGameDay({ fixtures: [buildLiveGame(), loggedGame], attendances: [OTHER_ATTENDANCE] });

describe('starting', () => {
  test("my team's live game is shown", async () => {
    expect(readLockScreen(await launchGameDay())).toBe(MY_TEAM_SCORE);
  });

  test("my team's live game is watched with the session token", async () => {
    const { services, user } = await launchGameDay();

    expect(services.pushGateway).toMatchObject({
      sessionToken: user.token,
      fixtureId: '20270108-jkj-samsung',
    });
  });

  test('a logged game of other teams is shown', async () => {
    const device = await launchGameDay({
      fixtures: [buildLiveGame(OTHER_TEAMS)],
      attendances: [OTHER_ATTENDANCE],
    });

    expect(readLockScreen(device)).toBe(OTHER_SCORE);
  });

  test('a game of other teams that is not logged is not shown', async () => {
    expect(readLockScreen(await launchGameDay({ fixtures: [buildLiveGame(OTHER_TEAMS)] }))).toBe(
      null,
    );
  });

  test('nothing is shown with Live score off', async () => {
    expect(readLockScreen(await launchGameDay({ settings: { liveOn: false } }))).toBe(null);
  });

  test('nothing is shown while signed out', async () => {
    const device = await createDevice({
      fixtures: [buildLiveGame()],
      now: toDateTime('20:10'),
      settings: { liveOn: true },
    });

    expect(readLockScreen(await openApp(device))).toBe(null);
  });

  test('an open app starts watching at tip-off and not before', async () => {
    const device = await launchGameDay({ fixtures: [buildScheduledGame()], time: '18:59' });
    expect(device.services.pushGateway.fixtureId).toBe(null);

    await advanceClock(device, '19:00');

    expect(device.services.pushGateway.fixtureId).toBe('20270108-jkj-samsung');
  });
});

describe('two games', () => {
  test('the logged game is preferred', async () => {
    expect(readLockScreen(await launchWithTwoGames())).toBe(OTHER_SCORE);
  });

  test('the logged game takes over when it goes live', async () => {
    const device = await launchWithTwoGames(
      buildScheduledGame({ ...OTHER_TEAMS, tipoff: toDateTime('20:10') }),
    );
    expect(readLockScreen(device)).toBe(MY_TEAM_SCORE);

    device.server.setFixtures([buildLiveGame(), buildLiveGame(OTHER_TEAMS)]);
    await advanceClock(device, '20:11');

    await waitForLockScreen(device, OTHER_SCORE);
  });

  test('the second game follows the first without hiding the score', async () => {
    const device = await launchWithTwoGames();
    device.services.lockScreen.hideScore.mockClear();

    await pushFixture(device, buildFinalGame(OTHER_TEAMS));

    expect(readLockScreen(device)).toBe(MY_TEAM_SCORE);
    expect(device.services.lockScreen.hideScore).not.toHaveBeenCalled();
  });
});

describe('ending', () => {
  test.each([
    ['the final buzzer', buildFinalGame()],
    ['a postponement', buildScheduledGame({ status: 'postponed' })],
  ])('%s ends the score and the watch', async (cause, fixture) => {
    const device = await launchGameDay();

    await pushFixture(device, fixture);

    expect(readLockScreen(device)).toBe(null);
    expect(device.services.pushGateway.fixtureId).toBe(null);
  });

  test('turning Live score off ends the score and the watch', async () => {
    const device = await launchGameDay();

    await pressButton('Settings');
    await setSwitch('Live score', false);

    await waitForLockScreen(device, null);
    await waitFor(() => expect(device.services.pushGateway.fixtureId).toBe(null));
  });

  test('sign-out ends the score and closes the connection', async () => {
    const device = await launchGameDay();

    await pressButton('Settings');
    await confirmSignOut();

    await waitForLockScreen(device, null);
    await waitFor(() => expect(device.services.pushGateway.sessionToken).toBe(null));
  });

  test('three hours without a report end the score', async () => {
    const device = await launchGameDay();

    await advanceClock(device, '23:10');

    expect(readLockScreen(device)).toBe(null);
  });

  test('a game without a score 30 minutes after tip-off is hidden', async () => {
    const device = await launchGameDay({ fixtures: [buildScheduledGame()], time: '19:29' });
    expect(readLockScreen(device)).toBe('Jung Kwan Jang vs Samsung, Tip-off');

    await advanceClock(device, '19:30');

    expect(readLockScreen(device)).toBe(null);
  });

  test('a game without a score 30 minutes after tip-off is still watched', async () => {
    const device = await launchGameDay({ fixtures: [buildScheduledGame()], time: '19:29' });

    await advanceClock(device, '19:30');

    expect(device.services.pushGateway.fixtureId).toBe('20270108-jkj-samsung');
  });
});
