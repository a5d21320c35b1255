import { act, screen, waitFor } from '@testing-library/react-native';
import { refreshFixtures } from '../../../../mobile/src/features/fixture/fixtureThunks';
import { readStoredCollection } from '../../support/createDevice';
import { readWidgetEntry } from '../../support/gameDay';
import {
  buildFinalGame,
  buildLiveGame,
  buildScheduledGame,
  launchGameDay,
  pushFixture,
  readResultTitles,
} from '../../support/liveGame';
import { buildStoredAttendance } from '../../support/testData';
import { pullToRefresh } from '../../support/userActions';

const launchAtLoggedGame = (fixture = buildLiveGame()) =>
  launchGameDay({ fixtures: [fixture], attendances: [buildStoredAttendance(fixture)] });

const readStoredStatuses = (device) => ({
  attendance: readStoredCollection(device, 'attendance')[0].fixture.status,
  cache: readStoredCollection(device, 'schedule')[0].fixtures[0].status,
});

test('a pushed final is stored without a request', async () => {
  const device = await launchAtLoggedGame();
  device.server.setReachable(false);

  await pushFixture(device, buildFinalGame());

  expect(readStoredStatuses(device)).toEqual({ attendance: 'final', cache: 'final' });
});

test('a pushed final updates the win rate', async () => {
  await pushFixture(await launchAtLoggedGame(), buildFinalGame());

  expect(screen.getByText('100.0%')).toBeOnTheScreen();
});

test('the notification, widget and uploaded totals are complete before the score is hidden', async () => {
  const device = await launchAtLoggedGame();
  let stateAtHide;
  device.services.lockScreen.hideScore.mockImplementationOnce(async () => {
    stateAtHide = [
      readResultTitles(device),
      readWidgetEntry(device).headline,
      device.user.profile.wins,
    ];
  });

  await pushFixture(device, buildFinalGame());

  expect(stateAtHide).toEqual([['Jung Kwan Jang won!'], 'WIN!', 1]);
});

test('the next refresh undoes a pushed final that the backend does not have', async () => {
  const device = await launchAtLoggedGame(buildScheduledGame());
  await pushFixture(device, buildFinalGame());

  await pullToRefresh();

  expect(readStoredStatuses(device)).toEqual({ attendance: 'scheduled', cache: 'scheduled' });
  await waitFor(() => expect(device.user.profile.wins).toBe(0));
});

test('an older response that arrives after a pushed final does not undo it', async () => {
  const device = await launchAtLoggedGame();
  let pushPromise;
  device.server.setFixtures([buildLiveGame({ homeScore: 98 })]);
  device.server.interceptOnce('GET /fixtures', (runRoute) => {
    pushPromise = device.services.pushGateway.emitFixture(buildFinalGame());
    return runRoute();
  });

  await act(() => device.store.dispatch(refreshFixtures()));
  await act(() => pushPromise);

  expect(readStoredStatuses(device)).toEqual({ attendance: 'final', cache: 'final' });
});

test('a pushed final that cannot be stored still ends the live score', async () => {
  const device = await launchAtLoggedGame();
  device.services.database.setMany.mockRejectedValue(new Error('disk full'));

  await pushFixture(device, buildFinalGame());

  expect(device.services.lockScreen.shownContent).toBe(null);
});
