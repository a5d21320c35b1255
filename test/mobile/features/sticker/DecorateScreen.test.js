import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredCollection } from '../../support/createDevice';
import { restartApp } from '../../support/renderApp';
import {
  buildPlacement,
  launchTicket,
  openEditor,
  readStoredStickers,
} from '../../support/ticketActions';
import { openTicket, pressButton, pressControl } from '../../support/userActions';

const launchEditor = async (stickers = []) => {
  const device = await launchTicket({ stickers });
  await openEditor();
  return device;
};

const performAccessibilityAction = (stickerName, actionLabel) => {
  const sticker = screen.getByLabelText(`Sticker: ${stickerName}`);
  const { name } = sticker.props.accessibilityActions.find(({ label }) => label === actionLabel);
  return act(async () =>
    fireEvent(sticker, 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
};

test('a sticker from another group is on the ticket after a restart', async () => {
  const device = await launchEditor();
  await pressControl('radio', 'Food');
  await pressButton('Add sticker: Tteokbokki');
  await pressButton('Done');

  await restartApp(device);
  await openTicket();

  expect(screen.getByLabelText('Sticker: Tteokbokki')).toBeVisible();
});

test('Delete sticker removes the selected sticker', async () => {
  await launchEditor([buildPlacement()]);
  await pressButton('Add sticker: MVP');

  await pressButton('Delete sticker');

  expect(screen.queryByLabelText('Sticker: MVP')).not.toBeOnTheScreen();
  expect(screen.getByText('1/20')).toBeVisible();
});

test('Undo restores a deleted sticker', async () => {
  await launchEditor([buildPlacement()]);
  await performAccessibilityAction('Basketball', 'Delete sticker');
  expect(screen.getByText('0/20')).toBeVisible();

  await pressButton('Undo');

  expect(screen.getByLabelText('Sticker: Basketball')).toBeVisible();
});

test.each([
  ['Move left', { x: 0.45 }],
  ['Move right', { x: 0.55 }],
  ['Move up', { y: 0.45 }],
  ['Move down', { y: 0.55 }],
  ['Make larger', { scale: 1.25 }],
  ['Make smaller', { scale: 0.8 }],
  ['Rotate left', { rotation: -Math.PI / 12 }],
  ['Rotate right', { rotation: Math.PI / 12 }],
  ['Bring to front', { z: 1 }],
])('the screen-reader action "%s" stores %j', async (actionLabel, expectedChange) => {
  const frontPlacement = buildPlacement({ id: 'placement-2', stickerKey: 'mvp', z: 1 });
  const device = await launchEditor([buildPlacement(), frontPlacement]);

  await performAccessibilityAction('Basketball', actionLabel);
  await pressButton('Done');

  expect(readStoredStickers(device)).toContainEqual(buildPlacement(expectedChange));
});

test('leaving with changes asks first, and discarding stores nothing', async () => {
  const device = await launchEditor();
  await pressButton('Add sticker: MVP');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Ticket' })).toBeVisible();
  expect(readStoredStickers(device)).toEqual([]);
});

test('leaving after every change is undone does not ask', async () => {
  await launchEditor();
  await pressButton('Add sticker: MVP');
  await pressButton('Undo');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Ticket' })).toBeVisible();
});

test('Done without changes leaves updatedAt unchanged', async () => {
  const device = await launchEditor([buildPlacement()]);

  await pressButton('Done');

  expect(readStoredCollection(device, 'attendance')[0].updatedAt).toBe('2027-01-01T00:00:00.000Z');
});

test('a failed write is reported and keeps the editor open with its stickers', async () => {
  const { services } = await launchEditor();
  await pressButton('Add sticker: MVP');
  services.database.setMany.mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Done');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('1/20')).toBeVisible();
});

test('editing the record keeps its stickers', async () => {
  const device = await launchTicket({ stickers: [buildPlacement()] });

  await pressButton('Edit');
  await pressButton('Save');

  expect(readStoredStickers(device)).toEqual([buildPlacement()]);
});

describe('a sticker key that this version does not have', () => {
  const unknownPlacement = buildPlacement({ stickerKey: 'constructor' });

  test('is not drawn on the ticket', async () => {
    await launchTicket({ stickers: [unknownPlacement] });

    expect(screen.getByText('No. 001')).toBeVisible();
    expect(screen.queryByLabelText(/^Sticker/)).not.toBeOnTheScreen();
  });

  test('is kept when other stickers are saved', async () => {
    const device = await launchEditor([unknownPlacement]);

    await pressButton('Add sticker: MVP');
    await pressButton('Done');

    expect(readStoredStickers(device)).toContainEqual(unknownPlacement);
  });

  test('can be deleted in the editor', async () => {
    const device = await launchEditor([unknownPlacement]);

    await performAccessibilityAction('From a newer version', 'Delete sticker');
    await pressButton('Done');

    expect(readStoredStickers(device)).toEqual([]);
  });
});
