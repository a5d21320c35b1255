import { saveAttendance } from '../../../../mobile/src/features/attendance/attendanceThunks';
import { appOpened, unreadableWarningDismissed } from '../../../../mobile/src/store/lifecycleSlice';
import { startRuntime, waitForWrites } from '../../support/startRuntime';
import { buildAttendanceDetails } from '../../support/testData';
import { readPhotoTexts, startDevice } from '../backup/support/backupDevice';
import { buildRecord } from '../backup/support/backupTestData';

const RECORD = buildRecord({ photoPath: 'a.jpg' });

let device;

beforeEach(async () => {
  device = await startDevice({
    attendances: [RECORD],
    photos: { 'a.jpg': 'referenced', 'b.jpg': 'orphaned' },
  });
});

const openApp = (store) => {
  store.dispatch(appOpened());
  return waitForWrites(store);
};

const restartWithUnreadableRecord = () => {
  device.services.database.textsByKey.set('attendance:broken', '{"photoPath":"b.jpg"');
  return startRuntime(device);
};

test('an app open deletes a photo that no record refers to', async () => {
  await openApp(device.store);

  expect(await readPhotoTexts(device)).toEqual(['referenced']);
});

test('loading the stored state does not read the photo directory', () => {
  expect(device.services.fileSystem.readFileSizes).not.toHaveBeenCalled();
});

test('no photo is deleted while a record is unreadable', async () => {
  await openApp(await restartWithUnreadableRecord());

  expect(await readPhotoTexts(device)).toEqual(['referenced', 'orphaned']);
});

test('no photo is deleted after the warning about an unreadable record is dismissed', async () => {
  const store = await restartWithUnreadableRecord();
  store.dispatch(unreadableWarningDismissed());

  await openApp(store);

  expect(await readPhotoTexts(device)).toEqual(['referenced', 'orphaned']);
});

test('an app open between copying a photo and writing its record keeps the photo', async () => {
  const { database, fileSystem } = device.services;
  fileSystem.contentsByPath.set('/picker/photo.jpg', 'picked');
  const setMany = database.setMany.getMockImplementation();
  database.setMany.mockImplementationOnce(async (textsByKey) => {
    device.store.dispatch(appOpened());
    await new Promise(setImmediate);
    await setMany(textsByKey);
  });
  const details = buildAttendanceDetails({ photoFilePath: '/picker/photo.jpg' });

  await device.store.dispatch(saveAttendance(RECORD.fixture, details));
  await waitForWrites(device.store);

  expect(await readPhotoTexts(device)).toEqual(['picked']);
});
