// Each flow is `{ prepareDevice, runFlow }`, for `runWithEachFault`.

import {
  deleteAttendance,
  logMyTeamFixtures,
  saveAttendance,
} from '../../../../mobile/src/features/attendance/attendanceThunks';
import { deleteAccount, signIn, signOut } from '../../../../mobile/src/features/auth/authThunks';
import { refreshFixtures } from '../../../../mobile/src/features/fixture/fixtureThunks';
import {
  joinRanking,
  leaveRanking,
  saveNickname,
  syncProfile,
} from '../../../../mobile/src/features/ranking/profileThunks';
import { updateSettings } from '../../../../mobile/src/features/settings/settingsSlice';
import { saveStickers } from '../../../../mobile/src/features/sticker/stickerThunks';
import { renameTag, replaceTag } from '../../../../mobile/src/features/tag/tagThunks';
import { runBackup, runRestore, startDevice } from '../../features/backup/support/backupDevice';
import { buildBackup, NEWER_EDIT, STICKER } from '../../features/backup/support/backupTestData';
import {
  buildProfile,
  createServerUser,
  createSignedInDevice,
} from '../../support/accountTestData';
import { createDevice } from '../../support/createDevice';
import {
  attachTeams,
  buildAttendanceDetails,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';

const PICKED_PHOTO_PATH = '/picker/photo.jpg';
const FIXTURES = ['2026-12-01', '2026-12-02', '2026-12-03', '2026-12-04'].map((date) =>
  buildFixture({ date }),
);
const UNLOGGED_FIXTURES = FIXTURES.slice(2).map(attachTeams);
const RECORD = buildStoredAttendance(FIXTURES[0], { photoPath: 'a.jpg', companionIds: ['Mina'] });
const PENDING_RECORD = buildStoredAttendance(
  buildFixture({ date: '2026-12-02', status: 'scheduled' }),
  { companionIds: ['Mina', 'Jun'] },
);
const DETAILS = buildAttendanceDetails({
  companionNames: ['Sora'],
  foodNames: ['Chicken'],
  photoFilePath: PICKED_PHOTO_PATH,
});
const BACKUP = buildBackup({
  attendances: [
    { ...RECORD, companionIds: ['Sora'], photoPath: 'b.jpg', updatedAt: NEWER_EDIT },
    buildStoredAttendance(FIXTURES[2], { photoPath: 'c.jpg' }),
  ],
  companions: [{ id: 'Sora', name: 'Sora' }],
  files: { 'photos/b.jpg': 'newer photo', 'photos/c.jpg': 'added photo' },
});

const createDeviceWithRecords = async () => {
  const device = await startDevice({
    fixtures: FIXTURES,
    attendances: [RECORD, PENDING_RECORD],
    photos: { 'a.jpg': 'stored photo' },
  });
  device.services.fileSystem.contentsByPath.set(PICKED_PHOTO_PATH, 'picked photo');
  return device;
};

const buildRecordFlow = (thunk) => ({
  prepareDevice: createDeviceWithRecords,
  runFlow: ({ store }) => store.dispatch(thunk),
});

/** The flow includes the upload that follows `thunk`, whose failure the user does not see. */
const buildAccountFlow = (thunk, deviceOptions) => ({
  prepareDevice: () => createSignedInDevice(deviceOptions),
  runFlow: async ({ store }) => {
    await store.dispatch(thunk);
    await Promise.allSettled([store.dispatch(syncProfile())]);
  },
});

export const BACKUP_FLOW = { prepareDevice: createDeviceWithRecords, runFlow: runBackup };

export const PHOTO_FLOWS = {
  'adding a ticket': buildRecordFlow(saveAttendance(UNLOGGED_FIXTURES[0], DETAILS)),
  'replacing a photo': buildRecordFlow(saveAttendance(RECORD.fixture, DETAILS)),
  'removing a photo': buildRecordFlow(saveAttendance(RECORD.fixture, buildAttendanceDetails())),
  'deleting a ticket': buildRecordFlow(deleteAttendance(RECORD.id)),
  'restoring a backup': {
    prepareDevice: createDeviceWithRecords,
    runFlow: (device) => runRestore(device, BACKUP),
  },
};

export const PROFILE_FLOWS = {
  'joining the ranking': buildAccountFlow(joinRanking('Ara'), { profile: null }),
  'leaving the ranking': buildAccountFlow(leaveRanking()),
  'changing the nickname': buildAccountFlow(saveNickname('Bora')),
  'logging several games': buildAccountFlow(logMyTeamFixtures(UNLOGGED_FIXTURES)),
};

export const WRITE_FLOWS = {
  ...PHOTO_FLOWS,
  ...PROFILE_FLOWS,
  'decorating a ticket': buildRecordFlow(saveStickers(RECORD.id, [STICKER])),
  'renaming a tag': buildRecordFlow(renameTag({ kind: 'companion', tagId: 'Mina', name: 'Sora' })),
  'merging two tags': buildRecordFlow(
    replaceTag({ kind: 'companion', tagId: 'Mina', replacementId: 'Jun' }),
  ),
  'deleting a tag': buildRecordFlow(
    replaceTag({ kind: 'companion', tagId: 'Mina', replacementId: null }),
  ),
  'refreshing results': {
    prepareDevice: () => createDevice({ fixtures: FIXTURES, attendances: [PENDING_RECORD] }),
    runFlow: async ({ store }) => expect(await store.dispatch(refreshFixtures())).toBe(true),
  },
  onboarding: {
    prepareDevice: () => createDevice({ settings: null }),
    runFlow: ({ store }) => store.dispatch(updateSettings({ myTeamId: 'sk' })),
  },
  'signing in': {
    prepareDevice: createDevice,
    runFlow: ({ server, store }) => {
      const { userId, token } = createServerUser(server, 'ara@example.com', buildProfile('Ara'));
      return store.dispatch(signIn({ userId, token }));
    },
  },
  'signing out': buildAccountFlow(signOut()),
  'deleting the account': buildAccountFlow(deleteAccount()),
};
