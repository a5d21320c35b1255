import { screen } from '@testing-library/react-native';
import { saveAttendance } from '../../../../mobile/src/features/attendance/attendanceThunks';
import {
  joinRanking,
  leaveRanking,
  saveNickname,
  syncProfile,
} from '../../../../mobile/src/features/ranking/profileThunks';
import { completeSignIn, openSignIn } from '../../support/accountActions';
import {
  buildAttendances,
  buildProfile,
  createServerUser,
  createSignedInDevice,
  launchSignedInApp,
} from '../../support/accountTestData';
import { launchApp } from '../../support/renderApp';
import { startRuntime } from '../../support/startRuntime';
import { attachTeams, buildAttendanceDetails, buildFixture } from '../../support/testData';
import { openTab, pressButton } from '../../support/userActions';

const SERVER_PROFILE = buildProfile('Ara', 30, 10);

test('an empty new phone keeps 30-10 and says that uploads are paused', async () => {
  const device = await launchApp();
  createServerUser(device.server, 'ara@example.com', SERVER_PROFILE);

  await openSignIn();
  await completeSignIn(device, 'ara@example.com');

  expect(await screen.findByLabelText('Rank 1, Ara, You, 75.0%, 30–10')).toBeVisible();
  expect(screen.getByText('Updates to your totals are paused')).toBeVisible();
});

test("confirming replaces 30-10 with the phone's totals", async () => {
  await launchSignedInApp({ profile: SERVER_PROFILE, attendances: buildAttendances(1, 1) });
  await openTab('Friends');
  await screen.findByText('30–10');

  await pressButton("Use this phone's totals");
  await screen.findByText('Replace 30–10 with 1–1?');
  await pressButton('Replace');

  expect(await screen.findByLabelText('Rank 1, Ara, You, 50.0%, 1–1')).toBeVisible();
});

test('a record added after a restart does not end the pause', async () => {
  const device = await createSignedInDevice({ profile: SERVER_PROFILE });
  const store = await startRuntime(device);

  await store.dispatch(saveAttendance(attachTeams(buildFixture()), buildAttendanceDetails()));
  await store.dispatch(syncProfile());

  expect(device.user.profile).toEqual({ nickname: 'Ara', wins: 30, losses: 10 });
});

test("a nickname changed during the pause is sent with the server's totals", async () => {
  const { store, user } = await createSignedInDevice({ profile: SERVER_PROFILE });

  await store.dispatch(saveNickname('Arang'));
  await store.dispatch(syncProfile());

  expect(user.profile).toEqual({ nickname: 'Arang', wins: 30, losses: 10 });
});

test('deleting the profile ends the pause', async () => {
  const { store, user } = await createSignedInDevice({ profile: SERVER_PROFILE });
  await store.dispatch(leaveRanking());
  await store.dispatch(syncProfile());

  await store.dispatch(joinRanking('Ara'));
  await store.dispatch(syncProfile());

  expect(user.profile).toEqual({ nickname: 'Ara', wins: 0, losses: 0 });
});

test('a phone with as many games as the server uploads without asking', async () => {
  const { user } = await createSignedInDevice({
    profile: buildProfile('Ara', 2, 0),
    attendances: buildAttendances(1, 1),
  });

  expect(user.profile).toEqual({ nickname: 'Ara', wins: 1, losses: 1 });
});
