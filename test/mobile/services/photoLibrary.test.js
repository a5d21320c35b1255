import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { photoLibrary } from '../../../mobile/src/services/photoLibrary';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const setPlatform = (os, version) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
};

beforeEach(() => request.mockClear());

test.each([
  ['ios', '18.0', ['ios.permission.PHOTO_LIBRARY_ADD_ONLY']],
  ['android', 28, ['android.permission.WRITE_EXTERNAL_STORAGE']],
  ['android', 29, []],
])('requestAddPermission on %s %s requests %j', async (os, version, expectedPermissions) => {
  setPlatform(os, version);

  await expect(photoLibrary.requestAddPermission()).resolves.toBe(true);

  expect(request.mock.calls.flat()).toEqual(expectedPermissions);
});

test.each(['denied', 'blocked', 'unavailable'])(
  'requestAddPermission is false for the status %s',
  async (status) => {
    setPlatform('ios', '18.0');
    request.mockResolvedValueOnce(status);

    await expect(photoLibrary.requestAddPermission()).resolves.toBe(false);
  },
);

test('addPhoto saves the file without an album', async () => {
  await photoLibrary.addPhoto('/tmp/1.png');

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///tmp/1.png', { type: 'photo' });
});
