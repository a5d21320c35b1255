import { splitIntoBatches } from '../utils/collections';
import { MAX_KEYS_PER_CALL } from './journaledDatabase';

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
    return entries;
  },

  /** Writes the `[key, value]` entries in one transaction. */
  writeEntries: (entries) =>
    database.setMany(
      Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)])),
    ),

  removeKeys: (keys) => database.removeMany(keys),
});
