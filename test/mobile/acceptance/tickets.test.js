import { screen } from '@testing-library/react-native';
import {
  buildPlacement,
  launchTicket,
  openEditor,
  readStoredStickers,
} from '../support/ticketActions';
import { pressButton } from '../support/userActions';

test('a 21st sticker is blocked with a message', async () => {
  const device = await launchTicket();
  await openEditor();
  for (let count = 0; count < 20; count += 1) {
    await pressButton('Add sticker: MVP');
  }
  expect(screen.queryByText(/^A ticket holds/)).not.toBeOnTheScreen();

  await pressButton('Add sticker: MVP');

  expect(
    screen.getByText('A ticket holds up to 20 stickers. Delete one to add another.'),
  ).toBeVisible();
  expect(screen.getByText('20/20')).toBeVisible();
  await pressButton('Done');
  expect(readStoredStickers(device)).toHaveLength(20);
});

test('saving with the permission denied shows guidance', async () => {
  const { services } = await launchTicket();
  services.photoLibrary.requestAddPermission.mockResolvedValue(false);

  await pressButton('Save to photos');

  expect(screen.getByText(/^BuzzerLog isn't allowed to add photos\. In Settings/)).toBeVisible();
  expect(services.photoLibrary.addPhoto).not.toHaveBeenCalled();
});

test('deleting a record removes its stickers and its photo', async () => {
  const { services } = await launchTicket({ photoPath: 'court.jpg', stickers: [buildPlacement()] });
  services.fileSystem.contentsByPath.set('/documents/photos/court.jpg', 'photo bytes');

  await pressButton('Delete');
  await pressButton('Delete ticket');

  expect([...services.database.textsByKey.values()].join()).not.toContain('placement-1');
  expect(services.fileSystem.listPaths('/documents/photos')).toEqual([]);
});
