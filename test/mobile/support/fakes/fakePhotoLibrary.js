export const createFakePhotoLibrary = () => ({
  requestAddPermission: jest.fn(async () => true),
  addPhoto: jest.fn(async () => {}),
});
