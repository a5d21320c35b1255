import {
  deleteAttendance,
  saveAttendance,
} from '../../../../mobile/src/features/attendance/attendanceThunks';
import { createDevice, readStoredCollection } from '../../support/createDevice';
import { startRuntime } from '../../support/startRuntime';
import {
  attachTeams,
  buildAttendanceDetails,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';

const FIXTURE = attachTeams(buildFixture());
const ATTENDANCE_WITH_PHOTO = buildStoredAttendance(FIXTURE, { photoPath: 'old.jpg' });

const startWithPhoto = async () => {
  const device = await createDevice({ attendances: [ATTENDANCE_WITH_PHOTO] });
  device.services.fileSystem.contentsByPath.set('/documents/photos/old.jpg', 'old bytes');
  device.services.fileSystem.contentsByPath.set('/picker/new.jpg', 'new bytes');
  return { device, store: await startRuntime(device) };
};

const readStoredPhotos = ({ services: { fileSystem } }) =>
  fileSystem.listPaths('/documents').map((path) => fileSystem.contentsByPath.get(path));

const saveDetails = (store, overrides) =>
  store.dispatch(saveAttendance(FIXTURE, buildAttendanceDetails(overrides)));

test('a record and its new tags are written in one transaction', async () => {
  const device = await createDevice();

  await saveDetails(await startRuntime(device), { companionNames: ['Mina'], foodNames: ['beer'] });

  const writtenTypes = device.services.database.setMany.mock.calls.map(([entries]) =>
    Object.keys(entries).map((key) => key.split(':')[0]),
  );
  expect(writtenTypes).toEqual([['attendance', 'companion', 'food']]);
});

test('names that differ in letter case or Unicode form are one tag', async () => {
  const device = await createDevice();
  const foodNames = ['떡볶이'.normalize('NFD'), '떡볶이', 'Beer', 'beer '];

  await saveDetails(await startRuntime(device), { foodNames });

  expect(readStoredCollection(device, 'food')).toMatchObject([
    { name: '떡볶이' },
    { name: 'Beer' },
  ]);
});

test.each([
  ['keeping', '/documents/photos/old.jpg', ['old bytes']],
  ['replacing', '/picker/new.jpg', ['new bytes']],
  ['removing', null, []],
])('%s the photo leaves only the file in use', async (_, photoFilePath, expectedPhotos) => {
  const { device, store } = await startWithPhoto();

  await saveDetails(store, { photoFilePath });

  expect(readStoredPhotos(device)).toEqual(expectedPhotos);
});

test('a failed write keeps the previous photo and deletes the new copy', async () => {
  const { device, store } = await startWithPhoto();
  device.services.database.setMany.mockRejectedValueOnce(new Error('disk full'));

  await expect(saveDetails(store, { photoFilePath: '/picker/new.jpg' })).rejects.toThrow(
    'disk full',
  );

  expect(readStoredPhotos(device)).toEqual(['old bytes']);
});

test('a failed photo copy leaves the record unchanged', async () => {
  const { device, store } = await startWithPhoto();

  await expect(saveDetails(store, { photoFilePath: '/picker/missing.jpg' })).rejects.toThrow();

  expect(readStoredCollection(device, 'attendance')).toEqual([ATTENDANCE_WITH_PHOTO]);
});

test('deleting a record deletes its photo', async () => {
  const { device, store } = await startWithPhoto();

  await store.dispatch(deleteAttendance(ATTENDANCE_WITH_PHOTO.id));

  expect(readStoredPhotos(device)).toEqual([]);
});

test('a failed delete keeps the photo', async () => {
  const { device, store } = await startWithPhoto();
  device.services.database.removeMany.mockRejectedValueOnce(new Error('disk error'));

  await expect(store.dispatch(deleteAttendance(ATTENDANCE_WITH_PHOTO.id))).rejects.toThrow();

  expect(readStoredPhotos(device)).toEqual(['old bytes']);
});
