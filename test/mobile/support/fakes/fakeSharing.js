export const createFakeSharing = () => ({
  shareImage: jest.fn(async () => {}),
  shareText: jest.fn(async () => {}),
});
