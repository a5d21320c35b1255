import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export const viewCapture = {
  /** Writes `view` to a temporary PNG of `width` by `height` pixels, and resolves to its path. */
  captureView: async (view, { width, height }) => {
    // captureRef takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const location = await captureRef(view, {
      format: 'png',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    // It returns a path on iOS and a file URI on Android.
    return location.replace('file://', '');
  },

  releaseCapture,
};
