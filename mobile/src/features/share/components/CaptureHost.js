import { useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/**
 * Draws `image` off screen with one device pixel for each image pixel, so that the capture is never
 * scaled. Calls `onReady(view)` once it is complete.
 */
const CaptureHost = ({ image, onReady }) => {
  const [view, setView] = useState(null);
  const [isPhotoPending, setIsPhotoPending] = useState(image.hasPhoto);
  const width = image.size.width / PixelRatio.get();

  useEffect(() => {
    if (view === null || isPhotoPending) {
      return undefined;
    }
    // Native views mount after React's commit.
    const frameId = requestAnimationFrame(() => onReady(view));
    return () => cancelAnimationFrame(frameId);
  }, [isPhotoPending, onReady, view]);

  return (
    <Portal>
      <View aria-hidden style={[styles.offScreen, { width }]}>
        <View ref={setView} collapsable={false}>
          {image.renderContent({ width, onPhotoLoadEnd: () => setIsPhotoPending(false) })}
        </View>
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, right: '100%' },
});

export default CaptureHost;
