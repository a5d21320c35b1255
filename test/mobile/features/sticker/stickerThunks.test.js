import { deleteAttendance } from '../../../../mobile/src/features/attendance/attendanceThunks';
import { saveStickers } from '../../../../mobile/src/features/sticker/stickerThunks';
import { createDevice, readStoredCollection } from '../../support/createDevice';
import { startRuntime } from '../../support/startRuntime';
import { buildStoredAttendance } from '../../support/testData';
import { buildPlacement } from '../../support/ticketActions';

const attendance = buildStoredAttendance();
const stickers = [buildPlacement()];

test('saveStickers changes only stickers and updatedAt', async () => {
  const device = await createDevice({ attendances: [attendance] });
  const store = await startRuntime(device);

  await store.dispatch(saveStickers(attendance.id, stickers));

  expect(readStoredCollection(device, 'attendance')).toEqual([
    { ...attendance, stickers, updatedAt: '2027-01-08T03:00:00.000Z' },
  ]);
});

test('saveStickers does not restore a record that is being deleted', async () => {
  const device = await createDevice({ attendances: [attendance] });
  const store = await startRuntime(device);

  await Promise.all([
    store.dispatch(deleteAttendance(attendance.id)),
    store.dispatch(saveStickers(attendance.id, stickers)),
  ]);

  expect(readStoredCollection(device, 'attendance')).toEqual([]);
});
