import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../../../mobile/src/services/photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('a chosen photo resolves to its decoded path', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///app%20cache/1.jpg', width: 1600 }],
  });

  expect(await photoPicker.pickPhoto()).toBe('/app cache/1.jpg');
});

test('the picker is asked for a downscaled, re-encoded photo', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await photoPicker.pickPhoto();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
  });
});

test('cancelling resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('an error response rejects with its errorCode', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode "others"');
});

test('a photo that cannot be decoded rejects', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/1.jpg', width: 0 }] });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('could not decode "file:///cache/1.jpg"');
});
