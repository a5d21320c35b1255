import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../../../mobile/src/services/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/1.png') }));

const VIEW_TAG = 7;
const SIZE = { width: 1080, height: 1920 };

test.each([
  ['ios', { width: 360, height: 640 }],
  ['android', { width: 1080, height: 1920 }],
])('at pixel ratio 3, captureView on %s requests %j', async (platform, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await viewCapture.captureView(VIEW_TAG, SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(VIEW_TAG, { format: 'png', ...expectedSize });
});

test.each(['/cache/1.png', 'file:///cache/1.png'])(
  'captureView turns %s into a path',
  async (location) => {
    captureRef.mockResolvedValueOnce(location);

    await expect(viewCapture.captureView(VIEW_TAG, SIZE)).resolves.toBe('/cache/1.png');
  },
);
