import { splitIntoBatches } from '../utils/collections';
import { createSingleFlight } from '../utils/singleFlight';

// getMany and setMany both select their keys in one statement, and SQLite on older Android versions
// accepts at most 999 parameters.
export const MAX_KEYS_PER_CALL = 900;

const JOURNAL_KEY_PREFIX = 'journal:';
// The largest restore, 15,000 entries, needs 750 journal keys, each with a value under 2 MB.
const ENTRIES_PER_JOURNAL_KEY = 20;

const buildJournal = (entries) =>
  Object.fromEntries(
    splitIntoBatches(entries, ENTRIES_PER_JOURNAL_KEY).map((batch, index) => [
      `${JOURNAL_KEY_PREFIX}${index}`,
      JSON.stringify(Object.fromEntries(batch)),
    ]),
  );

/**
 * Wraps the `database` service so that `setMany` stays atomic above MAX_KEYS_PER_CALL. Such a write
 * commits its entries under a few journal keys in one transaction, then moves them to their own
 * keys. If that is interrupted, the next call or the next start completes it first.
 */
export const createJournaledDatabase = (database) => {
  const singleFlight = createSingleFlight();
  const journalKeys = new Set();

  const applyJournal = () =>
    singleFlight.runTask('applyJournal', async () => {
      for (const key of journalKeys) {
        const textsByKey = await database.getMany([key]);
        await database.setMany(JSON.parse(textsByKey[key]));
        await database.removeMany([key]);
        journalKeys.delete(key);
      }
    });

  const writeThroughJournal = async (entries) => {
    const journal = buildJournal(entries);
    await database.setMany(journal);
    Object.keys(journal).forEach((key) => journalKeys.add(key));
    // The write is committed, so a failure from here on must not be reported as a rollback.
    await Promise.allSettled([applyJournal()]);
  };

  return {
    getAllKeys: async () => {
      const keys = await database.getAllKeys();
      const storedJournalKeys = keys.filter((key) => key.startsWith(JOURNAL_KEY_PREFIX));
      if (storedJournalKeys.length === 0) {
        return keys;
      }
      storedJournalKeys.forEach((key) => journalKeys.add(key));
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
