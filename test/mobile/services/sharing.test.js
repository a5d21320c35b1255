import { copyFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { sharing } from '../../../mobile/src/services/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('shareText opens a share sheet that resolves on cancel', async () => {
  await sharing.shareText('See you at the game');

  expect(Share.open).toHaveBeenCalledWith({ message: 'See you at the game', failOnCancel: false });
});

test('shareImage shares the file itself on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await sharing.shareImage('/tmp/1.png');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///tmp/1.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('shareImage shares a copy in the internal cache on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.shareImage('/external/1.png');

  expect(copyFile).toHaveBeenCalledWith('/external/1.png', '/cache/share/1.png');
  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/share/1.png');
});

test('shareImage deletes the previous copy on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sharing.shareImage('/external/2.png');

  expect(unlink).toHaveBeenCalledWith('/cache/share');
});
