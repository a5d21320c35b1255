/** Keeps the session in localStorage, apart from the device database as on a phone. */
export const createFakeKeychain = (storageName) => {
  const key = `${storageName}_session`;
  return {
    readSession: async () => JSON.parse(localStorage.getItem(key)),
    writeSession: async (session) => localStorage.setItem(key, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(key),
  };
};
