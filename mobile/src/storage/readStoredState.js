import { ENTRY_TYPES, NewerSchemaError, SCHEMA_VERSION } from './schema';

const collectEntries = (entries) => {
  const storedState = { unreadableKeys: [] };
  for (const { collection } of Object.values(ENTRY_TYPES)) {
    if (collection) {
      storedState[collection] = [];
    }
  }

  for (const [key, value] of entries) {
    const entryType = ENTRY_TYPES[key.split(':')[0]];
    if (!entryType?.isValid(value)) {
      if (!entryType?.isCache) {
        storedState.unreadableKeys.push(key);
      }
    } else if (entryType.collection) {
      storedState[entryType.collection].push(value);
    } else {
      storedState[key] = value;
    }
  }
  return storedState;
};

/**
 * Reads the whole database: single values under their key, collections as arrays, and
 * `unreadableKeys`, whose entries stay in place. Rejects if the database cannot be read.
 */
export const readStoredState = async (jsonDatabase) => {
  const { schemaVersion, ...storedState } = collectEntries(await jsonDatabase.readEntries());
  if (schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(schemaVersion);
  }
  if (schemaVersion === undefined) {
    await jsonDatabase.writeEntries([['schemaVersion', SCHEMA_VERSION]]);
  }
  return storedState;
};
