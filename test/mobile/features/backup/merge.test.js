import { waitFor } from '@testing-library/react-native';
import { saveAttendance } from '../../../../mobile/src/features/attendance/attendanceThunks';
import { readStoredCollection } from '../../support/createDevice';
import {
  buildAttendanceDetails,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';
import { readPhotoTexts, runRestore, startDevice } from './support/backupDevice';
import { buildBackup, buildRecord, NEWER_EDIT, OLDER_EDIT } from './support/backupTestData';

const PENDING_FIXTURE = buildFixture({ status: 'scheduled' });
const OTHER_FIXTURE = buildFixture({ date: '2026-12-25' });

const readRecords = (device) => readStoredCollection(device, 'attendance');

/** Restores the record `incoming` on a device that has the record `stored`. */
const mergeRecord = async ({ stored, incoming, photos, ...backupOptions }) => {
  const device = await startDevice({ attendances: [stored], photos });
  await runRestore(device, buildBackup({ attendances: [incoming], ...backupOptions }));
  return device;
};

describe('records of one fixture', () => {
  test.each([
    ['a newer edit in the backup replaces the stored one', OLDER_EDIT, NEWER_EDIT, 'backup'],
    ['an older edit in the backup is ignored', NEWER_EDIT, OLDER_EDIT, 'stored'],
    ['equal edit times keep the stored edit', OLDER_EDIT, OLDER_EDIT, 'stored'],
  ])('%s', async (title, storedAt, incomingAt, expectedMemo) => {
    const device = await mergeRecord({
      stored: buildRecord({ id: 'stored-id', memo: 'stored', updatedAt: storedAt }),
      incoming: buildRecord({ memo: 'backup', updatedAt: incomingAt }),
    });

    expect(readRecords(device)).toMatchObject([{ id: 'stored-id', memo: expectedMemo }]);
  });

  test("a game logged later without details gets the backup's details", async () => {
    const device = await mergeRecord({
      stored: buildRecord({ createdAt: NEWER_EDIT, updatedAt: NEWER_EDIT }),
      incoming: buildRecord({ memo: 'backup', updatedAt: OLDER_EDIT }),
    });

    expect(readRecords(device)).toMatchObject([{ memo: 'backup' }]);
  });

  test('details that were cleared after the backup stay cleared', async () => {
    const device = await mergeRecord({
      stored: buildRecord({ updatedAt: NEWER_EDIT }),
      incoming: buildRecord({ memo: 'backup', updatedAt: OLDER_EDIT }),
    });

    expect(readRecords(device)).toMatchObject([{ memo: '' }]);
  });

  test('a newer edit with a pending snapshot keeps the stored final result', async () => {
    const device = await mergeRecord({
      stored: buildRecord(),
      incoming: buildStoredAttendance(PENDING_FIXTURE, { memo: 'backup', updatedAt: NEWER_EDIT }),
    });

    expect(readRecords(device)).toMatchObject([{ memo: 'backup', fixture: { status: 'final' } }]);
  });

  test('an older edit gives its final result to a pending record', async () => {
    const device = await mergeRecord({
      stored: buildStoredAttendance(PENDING_FIXTURE, { memo: 'stored', updatedAt: NEWER_EDIT }),
      incoming: buildRecord(),
    });

    expect(readRecords(device)).toMatchObject([{ memo: 'stored', fixture: { status: 'final' } }]);
  });

  test('another game under a stored fixture id does not replace the record', async () => {
    const stored = buildRecord();
    const otherGame = { ...OTHER_FIXTURE, id: stored.fixtureId };

    const device = await mergeRecord({
      stored,
      incoming: buildStoredAttendance(otherGame, { memo: 'backup', updatedAt: NEWER_EDIT }),
    });

    expect(readRecords(device)).toEqual([stored]);
  });

  test('an edit saved while the preview is open is kept', async () => {
    const incoming = buildRecord({ memo: 'backup' });
    const device = await startDevice();
    const requestConfirmation = async () => {
      const details = buildAttendanceDetails({ memo: 'stored' });
      await device.store.dispatch(saveAttendance(incoming.fixture, details));
      return true;
    };

    await runRestore(device, buildBackup({ attendances: [incoming] }), { requestConfirmation });

    expect(readRecords(device)).toMatchObject([{ memo: 'stored' }]);
  });
});

test("a record with the id of another fixture's record is added under a new id", async () => {
  const device = await mergeRecord({
    stored: buildRecord({ id: 'shared-id' }),
    incoming: buildStoredAttendance(OTHER_FIXTURE, { id: 'shared-id' }),
  });

  expect(readRecords(device)).toMatchObject([
    { id: 'shared-id', fixtureId: '20261231-jkj-samsung' },
    { fixtureId: '20261225-jkj-samsung' },
  ]);
});

test('a restored pending record gets its result from the backend', async () => {
  const device = await startDevice({ fixtures: [buildFixture()] });
  device.server.setReachable(true);

  await runRestore(device, buildBackup({ attendances: [buildStoredAttendance(PENDING_FIXTURE)] }));

  await waitFor(() => expect(readRecords(device)[0].fixture.status).toBe('final'));
});

describe('photos', () => {
  const mergePhoto = (incomingFields, options) =>
    mergeRecord({
      stored: buildRecord({ photoPath: 'a.jpg', updatedAt: OLDER_EDIT }),
      incoming: buildRecord({ id: 'incoming-id', ...incomingFields }),
      photos: { 'a.jpg': 'stored photo' },
      files: { 'photos/a.jpg': 'backup photo' },
      ...options,
    });

  test("a newer edit's photo replaces the stored file", async () => {
    const device = await mergePhoto({ photoPath: 'a.jpg', updatedAt: NEWER_EDIT });

    expect(await readPhotoTexts(device)).toEqual(['backup photo']);
  });

  test("an older edit's photo is not copied", async () => {
    const device = await mergePhoto({ photoPath: 'a.jpg' });

    expect(await readPhotoTexts(device)).toEqual(['stored photo']);
  });

  test('a newer edit that removed the photo deletes the stored file', async () => {
    const device = await mergePhoto({ photoPath: null, updatedAt: NEWER_EDIT });

    expect(await readPhotoTexts(device)).toEqual([]);
  });

  test('a newer edit whose photo was omitted from the backup keeps the stored file', async () => {
    const device = await mergePhoto(
      { photoPath: null, updatedAt: NEWER_EDIT },
      { omittedPhotoAttendanceIds: ['incoming-id'] },
    );

    expect(readRecords(device)).toMatchObject([{ photoPath: 'a.jpg', updatedAt: NEWER_EDIT }]);
    expect(await readPhotoTexts(device)).toEqual(['stored photo']);
  });

  test('a missing photo file is recovered from a backup of the same edit', async () => {
    const device = await mergePhoto({ photoPath: 'a.jpg', updatedAt: OLDER_EDIT }, { photos: {} });

    expect(await readPhotoTexts(device)).toEqual(['backup photo']);
  });
});

describe.each([
  ['companion', 'companions', 'companionIds'],
  ['food', 'foods', 'foodIds'],
])('%s tags', (kind, collection, idField) => {
  const STORED_TAG = { id: 'stored-id', name: 'Mina' };

  test.each([
    ['a name in another letter case uses the stored tag', { id: 'backup-id', name: 'MINA' }],
    ['a tag renamed since the backup keeps its new name', { id: 'stored-id', name: 'Minna' }],
  ])('%s', async (title, backupTag) => {
    const device = await startDevice({ [collection]: [STORED_TAG] });
    const attendances = [buildRecord({ [idField]: [backupTag.id] })];

    await runRestore(device, buildBackup({ attendances, [collection]: [backupTag] }));

    expect(readRecords(device)).toMatchObject([{ [idField]: ['stored-id'] }]);
    expect(readStoredCollection(device, kind)).toEqual([STORED_TAG]);
  });
});
