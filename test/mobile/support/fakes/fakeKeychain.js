/** An in-memory `keychain` service. Its methods are Jest mocks, so a test can make one fail. */
export const createFakeKeychain = () => {
  const keychain = {
    session: null,
    readSession: jest.fn(async () => keychain.session),
    writeSession: jest.fn(async (session) => {
      keychain.session = session;
    }),
    deleteSession: jest.fn(async () => {
      keychain.session = null;
    }),
  };
  return keychain;
};
