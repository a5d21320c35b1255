import { useState } from 'react';
import { useServices } from '../../store/ServicesContext';
import CaptureHost from './components/CaptureHost';

/**
 * Captures `image`, which is `{ size, hasPhoto, renderContent({ width, onPhotoLoadEnd }) }` with
 * `size` in pixels. The caller renders `captureHost`. `captureImage(consumeFile)` passes the path of
 * a temporary PNG to `consumeFile`, and deletes the file when that settles.
 */
export const useImageCapture = (image) => {
  const { viewCapture } = useServices();
  const [request, setRequest] = useState(null);

  const writeTemporaryFile = async () => {
    try {
      const view = await new Promise((resolve) => setRequest({ image, onReady: resolve }));
      return await viewCapture.captureView(view, image.size);
    } finally {
      setRequest(null);
    }
  };

  const captureImage = async (consumeFile) => {
    const filePath = await writeTemporaryFile();
    try {
      await consumeFile(filePath);
    } finally {
      viewCapture.releaseCapture(filePath);
    }
  };

  return { captureImage, captureHost: request && <CaptureHost {...request} /> };
};
