import { strFromU8, unzipSync } from 'fflate';
import { appOpened } from '../../../../mobile/src/store/lifecycleSlice';
import { readStoredCollection } from '../../support/createDevice';
import { startRuntime } from '../../support/startRuntime';
import { buildAttendanceHistory } from '../../support/testData';
import {
  exportBackup,
  runBackup,
  runRestore,
  snapshotDevice,
  startDevice,
} from './support/backupDevice';
import { buildRecord } from './support/backupTestData';

const startDeviceWithPhoto = (options) =>
  startDevice({
    attendances: [buildRecord({ id: 'record-id', photoPath: 'a.jpg' })],
    photos: { 'a.jpg': 'photo' },
    ...options,
  });

const exportManifest = async (device) =>
  JSON.parse(strFromU8(unzipSync(await exportBackup(device))['manifest.json']));

const listFilePaths = (device) => Object.keys(snapshotDevice(device).files);

describe('saveBackup', () => {
  test('names the file after the date in Korea', async () => {
    const device = await startDeviceWithPhoto({ now: '2027-01-08T00:30:00+09:00' });

    await runBackup(device);

    expect(device.services.documentPicker.savedFiles[0].name).toBe('BuzzerLog-2027-01-08.zip');
  });

  test('includes no photo file that is not on a ticket', async () => {
    const device = await startDeviceWithPhoto({ photos: { 'a.jpg': 'photo', 'b.jpg': 'orphan' } });

    const entryPaths = Object.keys(unzipSync(await exportBackup(device)));

    expect(entryPaths).toEqual(['manifest.json', 'photos/a.jpg']);
  });

  test('writes no account, token, installId or settings field', async () => {
    const manifest = await exportManifest(await startDevice());

    expect(manifest).toEqual({
      format: 'buzzerlog-backup',
      version: 1,
      createdAt: '2027-01-08T03:00:00.000Z',
      attendances: [],
      companions: [],
      foods: [],
      omittedPhotoAttendanceIds: [],
    });
  });

  test('saves a record whose photo file is missing, and lists it', async () => {
    const device = await startDeviceWithPhoto({ photos: {} });

    expect(await exportManifest(device)).toMatchObject({
      attendances: [{ id: 'record-id', photoPath: null }],
      omittedPhotoAttendanceIds: ['record-id'],
    });
  });

  test('omits a photo over 50 MB', async () => {
    const device = await startDeviceWithPhoto();
    device.services.fileSystem.readFileSizes.mockResolvedValueOnce(
      new Map([['a.jpg', 50_000_001]]),
    );

    const { summary } = await runBackup(device);

    expect(summary).toEqual({ savedCount: 1, omittedCount: 0, omittedPhotoCount: 1 });
  });

  test('omits and counts a record that a restore would refuse', async () => {
    const attendances = buildAttendanceHistory([{}, { cheeredTeamId: 'sk' }]);

    const { summary } = await runBackup(await startDevice({ attendances }));

    expect(summary).toEqual({ savedCount: 1, omittedCount: 1, omittedPhotoCount: 0 });
  });

  test('drops the id of a tag whose storage entry is unreadable', async () => {
    const device = await startDevice({ attendances: [buildRecord({ foodIds: ['a', 'b'] })] });
    device.services.database.textsByKey.set('food:a', '{');

    const manifest = await exportManifest({ ...device, store: await startRuntime(device) });

    expect(manifest.attendances[0].foodIds).toEqual(['b']);
  });

  test('refuses photos that total over 3.9 GB before copying any', async () => {
    const photoPaths = Array.from({ length: 78 }, (_, index) => `${index}.jpg`);
    const device = await startDevice({
      attendances: buildAttendanceHistory(photoPaths.map((photoPath) => ({ photoPath }))),
    });
    const { copyFile, readFileSizes } = device.services.fileSystem;
    readFileSizes.mockResolvedValueOnce(new Map(photoPaths.map((path) => [path, 50_000_000])));

    await expect(runBackup(device)).rejects.toMatchObject({ reason: 'tooLarge' });

    expect(copyFile).not.toHaveBeenCalled();
  });

  test.each([
    ['is saved', async () => true],
    ['is cancelled', async () => false],
    ['fails', () => Promise.reject(new Error('disk full'))],
  ])('leaves no temporary file when the backup %s', async (title, saveZipFile) => {
    const device = await startDeviceWithPhoto();
    device.services.documentPicker.saveZipFile.mockImplementation(saveZipFile);

    await Promise.allSettled([runBackup(device)]);

    expect(listFilePaths(device)).toEqual(['/documents/photos/a.jpg']);
  });

  test('does not include the files of an interrupted run', async () => {
    const device = await startDevice();
    device.services.fileSystem.contentsByPath.set('/caches/backup/contents/photos/a.jpg', 'stale');

    expect(Object.keys(unzipSync(await exportBackup(device)))).toEqual(['manifest.json']);
  });
});

describe('restoreBackup', () => {
  const restoreOnEmptyDevice = async (options) => {
    const device = await startDevice();
    await runRestore(device, await exportBackup(await startDeviceWithPhoto()), options);
    return device;
  };

  test('leaves only the restored photo on the file system', async () => {
    const device = await restoreOnEmptyDevice();

    expect(listFilePaths(device)).toEqual([
      expect.stringMatching(/^\/documents\/photos\/.+\.jpg$/),
    ]);
  });

  test('leaves no record or file when the preview is declined', async () => {
    const device = await restoreOnEmptyDevice({ requestConfirmation: async () => false });

    expect(readStoredCollection(device, 'attendance')).toEqual([]);
    expect(listFilePaths(device)).toEqual([]);
  });

  test('keeps the extracted photos when the user returns to an open preview', async () => {
    const device = await startDevice();
    device.store.dispatch(appOpened());
    const requestConfirmation = async () => {
      device.store.dispatch(appOpened());
      return true;
    };
    const bytes = await exportBackup(await startDeviceWithPhoto());

    const { status } = await runRestore(device, bytes, { requestConfirmation });

    expect(status).toBe('restored');
  });

  test('reads only the manifest into memory', async () => {
    const { services } = await restoreOnEmptyDevice();

    expect(services.fileSystem.readTextFile.mock.calls).toEqual([['/caches/backup/manifest.json']]);
  });

  test('accepts a file whose provider reports no size', async () => {
    const device = await restoreOnEmptyDevice({ size: null });

    expect(readStoredCollection(device, 'attendance')).toHaveLength(1);
  });

  test("restores 2,000 records, which exceed SQLite's parameter limit", async () => {
    const source = await startDevice({ attendances: buildAttendanceHistory(Array(2000).fill({})) });
    const target = await startDevice();

    await runRestore(target, await exportBackup(source));

    expect(readStoredCollection(target, 'attendance')).toHaveLength(2000);
  });
});
