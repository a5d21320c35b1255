import { waitFor } from '@testing-library/react-native';
import {
  deleteAttendance,
  saveAttendance,
} from '../../../../mobile/src/features/attendance/attendanceThunks';
import { signOut } from '../../../../mobile/src/features/auth/authThunks';
import { refreshFixtures } from '../../../../mobile/src/features/fixture/fixtureThunks';
import { selectIsProfilePending } from '../../../../mobile/src/features/ranking/profileSelectors';
import {
  joinRanking,
  leaveRanking,
  saveNickname,
  syncProfile,
} from '../../../../mobile/src/features/ranking/profileThunks';
import { selectHasRankingFailed } from '../../../../mobile/src/features/ranking/rankingSlice';
import { refreshRanking } from '../../../../mobile/src/features/ranking/rankingThunks';
import { updateSettings } from '../../../../mobile/src/features/settings/settingsSlice';
import { appOpened, connectionChanged } from '../../../../mobile/src/store/lifecycleSlice';
import {
  buildProfile,
  CAPTIVE_PORTAL_PAGE,
  createServerUser,
  createSignedInDevice,
  findRequests,
  signInUser,
} from '../../support/accountTestData';
import { startRuntime } from '../../support/startRuntime';
import {
  attachTeams,
  buildAttendanceDetails,
  buildFixture,
  buildStoredAttendance,
  HOME_LOSS,
} from '../../support/testData';

const WIN = buildStoredAttendance();

const createDeviceWithOneWin = () =>
  createSignedInDevice({ attendances: [WIN], profile: buildProfile('Ara', 1, 0) });

const waitForFailure = (store) =>
  waitFor(() => expect(selectHasRankingFailed(store.getState())).toBe(true));

const dispatchWhileUnreachable = async ({ server, store }, thunk) => {
  server.setReachable(false);
  await store.dispatch(thunk);
  await waitForFailure(store);
  server.setReachable(true);
};

test.each([
  [
    'adding a record',
    saveAttendance(attachTeams(buildFixture({ date: '2027-01-02' })), buildAttendanceDetails()),
    { wins: 2, losses: 0 },
  ],
  [
    'editing the cheered team',
    saveAttendance(WIN.fixture, buildAttendanceDetails({ cheeredTeamId: 'samsung' })),
    { wins: 0, losses: 0 },
  ],
  ['deleting a record', deleteAttendance(WIN.id), { wins: 0, losses: 0 }],
  ['changing my team', updateSettings({ myTeamId: 'sk' }), { wins: 0, losses: 0 }],
])('%s uploads the totals', async (description, thunk, expectedTotals) => {
  const { store, user } = await createDeviceWithOneWin();

  await store.dispatch(thunk);

  await waitFor(() => expect(user.profile).toMatchObject(expectedTotals));
});

test('syncProfile resolves after the totals of a new result are on the server', async () => {
  const { server, store, user } = await createDeviceWithOneWin();
  server.setFixtures([buildFixture(HOME_LOSS)]);
  await store.dispatch(refreshFixtures());

  await store.dispatch(syncProfile());

  expect(user.profile).toEqual({ nickname: 'Ara', wins: 0, losses: 1 });
});

test('a profile that the server has acknowledged is not sent again', async () => {
  const { server, store } = await createDeviceWithOneWin();

  await store.dispatch(saveAttendance(WIN.fixture, buildAttendanceDetails({ memo: 'Loud' })));
  await store.dispatch(syncProfile());

  expect(findRequests(server, 'PUT /profile')).toEqual([]);
});

test('a failed upload is retried when the app opens after a restart', async () => {
  const device = await createDeviceWithOneWin();
  await dispatchWhileUnreachable(device, saveNickname('Arang'));

  const store = await startRuntime(device);
  store.dispatch(appOpened());

  await waitFor(() => expect(device.user.profile.nickname).toBe('Arang'));
});

test('a failed upload is retried by a change that leaves the totals as they are', async () => {
  const device = await createDeviceWithOneWin();
  await dispatchWhileUnreachable(device, saveNickname('Arang'));

  await device.store.dispatch(
    saveAttendance(WIN.fixture, buildAttendanceDetails({ memo: 'Loud' })),
  );

  await waitFor(() => expect(device.user.profile.nickname).toBe('Arang'));
});

test('ranking turned off offline is removed on reconnect after a restart', async () => {
  const device = await createDeviceWithOneWin();
  await dispatchWhileUnreachable(device, leaveRanking());
  const store = await startRuntime(device);
  store.dispatch(connectionChanged(false));

  store.dispatch(connectionChanged(true));

  await waitFor(() => expect(device.user.profile).toBeNull());
});

test('a profile whose upload lost its response is deleted when ranking is turned off', async () => {
  const { server, store, user } = await createSignedInDevice({ profile: null });
  server.interceptOnce('PUT /profile', (runRoute) => {
    runRoute();
    return null;
  });
  await store.dispatch(joinRanking('Ara'));
  await waitForFailure(store);

  await store.dispatch(leaveRanking());
  await store.dispatch(syncProfile());

  expect(user.profile).toBeNull();
});

test('a profile that a late upload restored is deleted again', async () => {
  const { store, user } = await createSignedInDevice({ profile: null });
  user.profile = buildProfile('Ara');

  await store.dispatch(refreshRanking());

  expect(user.profile).toBeNull();
});

test.each([
  ['PUT /profile', saveNickname('Arang')],
  ['DELETE /profile', leaveRanking()],
])("a captive portal's 200 page does not acknowledge %s", async (route, thunk) => {
  const { server, store } = await createDeviceWithOneWin();
  server.interceptOnce(route, () => ({ status: 200, html: CAPTIVE_PORTAL_PAGE }));

  await store.dispatch(thunk);

  await waitForFailure(store);
  expect(selectIsProfilePending(store.getState())).toBe(true);
});

test('changes made during an upload are sent afterwards in one request', async () => {
  const { server, store, user } = await createDeviceWithOneWin();
  server.interceptOnce('PUT /profile', async (runRoute) => {
    await store.dispatch(saveNickname('Second'));
    await store.dispatch(saveNickname('Third'));
    return runRoute();
  });

  await store.dispatch(saveNickname('First'));

  await waitFor(() => expect(user.profile.nickname).toBe('Third'));
  expect(findRequests(server, 'PUT /profile').map(({ body }) => body.nickname)).toEqual([
    'First',
    'Third',
  ]);
});

test("one user's pending upload is not sent for the next user", async () => {
  const device = await createDeviceWithOneWin();
  await dispatchWhileUnreachable(device, saveNickname('Arang'));
  await device.store.dispatch(signOut());
  const nextUser = createServerUser(device.server, 'bomi@example.com', null);

  await signInUser(device.store, nextUser);

  expect(nextUser.profile).toBeNull();
});
