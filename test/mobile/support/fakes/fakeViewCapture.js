export const createFakeViewCapture = () => ({
  captureView: jest.fn(async () => '/tmp/capture.png'),
  releaseCapture: jest.fn(),
});
