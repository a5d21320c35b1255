import { splitIntoBatches } from '../utils/collections';
import { MAX_KEYS_PER_CALL } from './journaledDatabase';

// The service cannot set and remove keys in one transaction, so such a write sets this value.
const TOMBSTONE = 'removed';

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Stores JSON values in the key-value `database` service. */
export const createJsonDatabase = (database) => ({
  /** Returns `[key, value]` for every key. The value is undefined if its text is not JSON. */
  readEntries: async () => {
    const entries = [];
    for (const keys of splitIntoBatches(await database.getAllKeys(), MAX_KEYS_PER_CALL)) {
      const textsByKey = await database.getMany(keys);
      entries.push(...keys.map((key) => [key, parseJson(textsByKey[key])]));
    }
    return entries.filter(([, value]) => value !== TOMBSTONE);
  },

  /** Writes the `[key, value]` entries and removes `removedKeys`, in one transaction. */
  writeEntries: async (entries, removedKeys = []) => {
    const allEntries = [...entries, ...removedKeys.map((key) => [key, TOMBSTONE])];
    await database.setMany(
      Object.fromEntries(allEntries.map(([key, value]) => [key, JSON.stringify(value)])),
    );
    if (removedKeys.length > 0) {
      // The write is committed, and `readEntries` skips a tombstone that remains.
      await Promise.allSettled([database.removeMany(removedKeys)]);
    }
  },

  removeKeys: (keys) => database.removeMany(keys),
});
