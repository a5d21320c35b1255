import { screen } from '@testing-library/react-native';
import { createApiClient } from '../../../mobile/src/api/apiClient';
import { selectIsSignedIn } from '../../../mobile/src/features/auth/authSlice';
import { deleteAccount } from '../../../mobile/src/features/auth/authThunks';
import { leaveRanking, saveNickname } from '../../../mobile/src/features/ranking/profileThunks';
import { refreshRanking } from '../../../mobile/src/features/ranking/rankingThunks';
import {
  buildAttendances,
  CAPTIVE_PORTAL_PAGE,
  createSignedInDevice,
  findRequests,
} from '../support/accountTestData';
import { renderApp } from '../support/renderApp';
import { openRuntime } from '../support/startRuntime';
import { redirectDevice, startHttpServer } from '../support/startServer';
import { buildFixture } from '../support/testData';

const LOGIN_PATH = '/portal/login';

const startPortal = (status) =>
  startHttpServer((request, response) => {
    const headers = { 'content-type': 'text/html', location: LOGIN_PATH };
    response.writeHead(request.url === LOGIN_PATH ? 200 : status, headers).end(CAPTIVE_PORTAL_PAGE);
  });

describe.each([200, 302, 401])('behind a captive portal that answers %i', (status) => {
  let device;
  let deviceBehindPortal;

  beforeEach(async () => {
    device = await createSignedInDevice({
      fixtures: [buildFixture({ date: '2027-01-11', status: 'scheduled' })],
      attendances: buildAttendances(2, 1),
    });
    await openRuntime(device);
    device.services.clock.setNow('2027-01-09T12:00:00+09:00');
    deviceBehindPortal = redirectDevice(device, await startPortal(status));
  });

  test('every API call is a network error', async () => {
    const api = createApiClient(deviceBehindPortal.services);

    for (const [name, sendRequest] of Object.entries(api)) {
      const [{ reason }] = await Promise.allSettled([sendRequest('token', 'id')]);

      expect([name, reason?.code]).toEqual([name, 'NETWORK_ERROR']);
    }
  });

  test('opening the app changes no stored entry', async () => {
    const storedEntries = new Map(device.services.database.textsByKey);

    await openRuntime(deviceBehindPortal);

    expect(device.services.database.textsByKey).toEqual(storedEntries);
  });

  test('Home shows the cached next game', async () => {
    await renderApp(deviceBehindPortal);

    expect(screen.getByText('D-2')).toBeVisible();
  });

  test('the session is still valid afterwards', async () => {
    await openRuntime(deviceBehindPortal);

    const store = await openRuntime(device);

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test('account deletion keeps the user signed in', async () => {
    const store = await openRuntime(deviceBehindPortal);

    await Promise.allSettled([store.dispatch(deleteAccount())]);

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test.each([
    ['a new nickname', saveNickname('Bora'), { nickname: 'Bora', wins: 2, losses: 1 }],
    ['leaving the ranking', leaveRanking(), null],
  ])('%s reaches the backend afterwards', async (title, thunk, expectedProfile) => {
    const store = await openRuntime(deviceBehindPortal);
    await store.dispatch(thunk);
    await store.dispatch(refreshRanking());

    await openRuntime(device);

    expect(device.user.profile).toEqual(expectedProfile);
  });

  test("the day's usage count reaches the backend afterwards", async () => {
    await openRuntime(deviceBehindPortal);

    await openRuntime(device);

    expect(findRequests(device.server, 'POST /usage').at(-1).body.day).toBe('2027-01-09');
  });
});
