// The limit of SQLite on older Android versions.
const MAX_PARAMETER_COUNT = 999;

/** An in-memory `database` service. Its methods are Jest mocks, so a test can make one fail. */
export const createFakeDatabase = () => {
  const textsByKey = new Map();
  return {
    textsByKey,
    getAllKeys: jest.fn(async () => [...textsByKey.keys()]),
    getMany: jest.fn(async (keys) =>
      Object.fromEntries(keys.map((key) => [key, textsByKey.get(key) ?? null])),
    ),
    setMany: jest.fn(async (entries) => {
      if (Object.keys(entries).length > MAX_PARAMETER_COUNT) {
        throw new Error('too many SQL variables');
      }
      Object.entries(entries).forEach(([key, text]) => textsByKey.set(key, text));
    }),
    removeMany: jest.fn(async (keys) => {
      keys.forEach((key) => textsByKey.delete(key));
    }),
  };
};
