import { splitIntoBatches } from '../utils/collections';
import { createSingleFlight } from '../utils/singleFlight';

// getMany and setMany both select their keys in one statement, and SQLite on older Android versions
// accepts at most 999 parameters.
export const MAX_KEYS_PER_CALL = 900;

const JOURNAL_KEY_PREFIX = 'journal:';
// The largest restore, 15,000 entries, needs 750 journal keys, each with a value under 2 MB.
const ENTRIES_PER_JOURNAL_KEY = 20;

const buildJournal = (entries) =>
  splitIntoBatches(entries, ENTRIES_PER_JOURNAL_KEY).map((batch, index) => [
    `${JOURNAL_KEY_PREFIX}${index}`,
    batch,
  ]);

// One line per key and text. Neither has a line break: keys are ids, and texts are compact JSON.
const serializeBatch = (batch) => batch.flat().join('\n');

const parseBatch = (text) => splitIntoBatches(text.split('\n'), 2);

/**
 * Wraps the `database` service so that `setMany` stays atomic above MAX_KEYS_PER_CALL. Such a write
 * commits its entries under a few journal keys in one transaction, then moves them to their own
 * keys. If that is interrupted, the next call or the next start completes it first.
 */
export const createJournaledDatabase = (database) => {
  const singleFlight = createSingleFlight();
  // The committed batches that are not yet under their own keys, by journal key.
  const pendingBatches = new Map();

  const applyJournal = () =>
    singleFlight.runTask('applyJournal', async () => {
      for (const [key, batch] of pendingBatches) {
        await database.setMany(Object.fromEntries(batch));
        await database.removeMany([key]);
        pendingBatches.delete(key);
      }
    });

  const writeThroughJournal = async (entries) => {
    const journal = buildJournal(entries);
    await database.setMany(
      Object.fromEntries(journal.map(([key, batch]) => [key, serializeBatch(batch)])),
    );
    journal.forEach(([key, batch]) => pendingBatches.set(key, batch));
    // The write is committed, so a failure from here on must not be reported as a rollback.
    await Promise.allSettled([applyJournal()]);
  };

  return {
    getAllKeys: async () => {
      const keys = await database.getAllKeys();
      const journalKeys = keys.filter((key) => key.startsWith(JOURNAL_KEY_PREFIX));
      if (journalKeys.length === 0) {
        return keys;
      }
      const textsByKey = await database.getMany(journalKeys);
      journalKeys.forEach((key) => pendingBatches.set(key, parseBatch(textsByKey[key])));
      await applyJournal();
      return database.getAllKeys();
    },

    getMany: async (keys) => {
      await applyJournal();
      return database.getMany(keys);
    },

    setMany: async (textsByKey) => {
      await applyJournal();
      const entries = Object.entries(textsByKey);
      return entries.length > MAX_KEYS_PER_CALL
        ? writeThroughJournal(entries)
        : database.setMany(textsByKey);
    },

    removeMany: async (keys) => {
      await applyJournal();
      return database.removeMany(keys);
    },
  };
};
