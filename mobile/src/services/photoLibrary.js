import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

// From this API level an app adds to MediaStore without a permission.
const SCOPED_STORAGE_API_LEVEL = 29;

export const photoLibrary = {
  /** Resolves to whether the app may add photos. It never asks to read the library. */
  requestAddPermission: async () => {
    if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
      return true;
    }
    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
        : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    );
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },

  // Saving to an album would need read access on iOS.
  addPhoto: async (filePath) => {
    await CameraRoll.saveAsset(`file://${filePath}`, { type: 'photo' });
  },
};
