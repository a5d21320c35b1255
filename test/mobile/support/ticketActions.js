import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredCollection } from './createDevice';
import { launchApp } from './renderApp';
import { buildFixture, buildStoredAttendance } from './testData';
import { openTicket, pressButton } from './userActions';

export const buildPlacement = (overrides) => ({
  id: 'placement-1',
  stickerKey: 'basketball',
  x: 0.5,
  y: 0.5,
  scale: 1,
  rotation: 0,
  z: 0,
  ...overrides,
});

/** Starts the app with one record that has `overrides`, and opens its ticket. */
export const launchTicket = async (overrides) => {
  const device = await launchApp({
    attendances: [buildStoredAttendance(buildFixture(), overrides)],
  });
  await openTicket();
  return device;
};

// Jest computes no layout.
const layOutPreviewArea = async () => {
  const area = await screen.findByTestId('preview-area');
  const layout = { width: 392, height: 572 };
  await act(async () => fireEvent(area, 'layout', { nativeEvent: { layout } }));
};

export const openEditor = async () => {
  await pressButton('Decorate');
  await layOutPreviewArea();
};

export const openSharePreview = async () => {
  await pressButton('Share');
  await layOutPreviewArea();
};

/** Presses without awaiting the handler: a capture waits for a render, which `act` would defer. */
export const pressCaptureButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
};

export const readStoredStickers = (device) =>
  readStoredCollection(device, 'attendance')[0].stickers;
