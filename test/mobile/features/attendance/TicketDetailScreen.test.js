import { screen } from '@testing-library/react-native';
import { createDevice, readStoredCollection } from '../../support/createDevice';
import { launchApp, renderApp, restartApp } from '../../support/renderApp';
import {
  buildAttendanceHistory,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';
import { openNewForm, openTicket, pressButton } from '../../support/userActions';

test('a ticket renders offline with an empty cache', async () => {
  const device = await createDevice({ attendances: [buildStoredAttendance()] });
  device.server.setReachable(false);
  await renderApp(device);

  await openTicket();

  expect(screen.getByText('Samsung')).toBeVisible();
  expect(screen.getByText('Anyang Jung Kwan Jang Arena')).toBeVisible();
});

test('a device in Los Angeles shows the KST date and tip-off', async () => {
  const fixture = buildFixture({ tipoff: '2026-12-31T14:00:00+09:00' });
  await launchApp({ attendances: [buildStoredAttendance(fixture)] });

  await openTicket();

  expect(new Date(fixture.tipoff).getDate()).toBe(30);
  expect(screen.getByText('Thu, Dec 31, 2026 · 14:00')).toBeVisible();
});

test.each([
  ['scheduled', 'Result pending'],
  ['live', 'Result pending'],
  ['postponed', 'Game called off'],
])('a %s game is stamped "%s"', async (status, expectedStamp) => {
  await launchApp({ attendances: [buildStoredAttendance(buildFixture({ status }))] });

  await openTicket();

  expect(screen.getByText(expectedStamp)).toBeVisible();
});

test('the ticket number is its index by tip-off', async () => {
  await launchApp({ attendances: [buildStoredAttendance(), ...buildAttendanceHistory([{}, {}])] });

  await openTicket();

  expect(screen.getByText('No. 003')).toBeVisible();
});

test('the photo is found after the documents directory moves', async () => {
  const device = await launchApp({ fixtures: [buildFixture()] });
  const { fileSystem, photoPicker } = device.services;
  fileSystem.contentsByPath.set('/picker/photo.jpg', 'photo bytes');
  photoPicker.pickPhoto.mockResolvedValue('/picker/photo.jpg');
  await openNewForm();
  await pressButton('Add a photo');
  await pressButton('Save');

  fileSystem.contentsByPath.delete('/picker/photo.jpg');
  fileSystem.moveDocumentDirectory('/moved');
  await restartApp(device);
  await openTicket();

  const { uri } = screen.getByLabelText('Ticket photo').props.source;
  expect(fileSystem.contentsByPath.get(uri.replace('file://', ''))).toBe('photo bytes');
});

test('a confirmed delete removes the ticket from Home', async () => {
  await launchApp({ attendances: [buildStoredAttendance()] });
  await openTicket();

  await pressButton('Delete');
  await pressButton('Delete ticket');

  expect(screen.getByText('No games logged yet')).toBeVisible();
});

test('a cancelled delete keeps the record', async () => {
  const device = await launchApp({ attendances: [buildStoredAttendance()] });
  await openTicket();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(readStoredCollection(device, 'attendance')).toHaveLength(1);
});

test('a failed delete is reported and keeps the ticket open', async () => {
  const device = await launchApp({ attendances: [buildStoredAttendance()] });
  device.services.database.removeMany.mockRejectedValueOnce(new Error('disk error'));
  await openTicket();

  await pressButton('Delete');
  await pressButton('Delete ticket');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('No. 001')).toBeVisible();
});
