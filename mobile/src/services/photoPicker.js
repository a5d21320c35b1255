import { launchImageLibrary } from 'react-native-image-picker';

const MAX_PHOTO_SIDE_PX = 1600;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIDE_PX,
  maxHeight: MAX_PHOTO_SIDE_PX,
  // A quality below 1 re-encodes HEIC as JPEG, even when the photo needs no downscaling.
  quality: 0.8,
};

export const photoPicker = {
  /** Resolves to the path of a temporary copy of the chosen photo, or to null on cancel. */
  pickPhoto: async () => {
    // The library resolves for cancellation and for errors too.
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with errorCode "${errorCode}"`, {
        cause: errorMessage,
      });
    }

    // A photo that cannot be decoded is returned as an asset without a positive width.
    const [{ uri, width }] = assets;
    if (width <= 0) {
      throw new Error(`launchImageLibrary could not decode "${uri}"`);
    }
    return decodeURIComponent(uri.replace('file://', ''));
  },
};
