import { isDeepStrictEqual } from 'node:util';
import { toKstDateTime } from '@buzzerlog/common/kstDate';
import { selectFixturesForUpdate, upsertFixtures } from '../fixture/fixtureQueries.js';
import { publishFixtureChanges } from '../live/publishFixtureChanges.js';
import { parseRecordFile, readRecordFiles } from './files/readRecordFiles.js';
import { convertJsonToRows, parseRows } from './rows/parseRows.js';
import { planImport } from './rules/planImport.js';

const needsWrite = ({ fixture, previousFixture }) => !isDeepStrictEqual(fixture, previousFixture);

const toPublicChange = ({ fixture: { gameKey, ...fixture }, previousFixture }) => ({
  fixture,
  previousStatus: previousFixture?.status ?? null,
});

const importSources = (database, sources, { coerceTypes, now = Date.now(), ...options }) => {
  const reports = sources.flatMap((rows) => parseRows(rows, { coerceTypes }));
  const rowCount = sources.flat().length;

  return database.runTransaction(async (transaction) => {
    const storedFixtures = await selectFixturesForUpdate(transaction, reports);
    const { summary, changes } = planImport({
      reports,
      rowCount,
      storedFixtures,
      reportedAt: toKstDateTime(now),
      options,
    });
    await upsertFixtures(
      transaction,
      changes.filter(needsWrite).map(({ fixture }) => fixture),
    );
    const publicChanges = changes
      .filter((change) => needsWrite(change) || change.fixture.status === 'live')
      .map(toPublicChange);
    await publishFixtureChanges(transaction, publicChanges, now);
    return summary;
  });
};

/**
 * Imports an array of league rows or `Fixture` rows in one transaction, and returns the summary.
 * Values are not coerced. Invalid input rejects with an ImportError, and nothing is written.
 *
 * Options:
 * - `force`: apply rows that move a game backwards.
 * - `postponeMissing`: postpone the scheduled fixtures that a complete season omits.
 * - `allowIncomplete`: with `postponeMissing`, accept an incomplete season and postpone none of it.
 * - `sourceName`: the name of the input in error messages.
 * - `now`: the timestamp that becomes `reportedAt` of live games.
 */
export const importFixtureRows = async (
  database,
  rows,
  { sourceName = 'input', ...options } = {},
) =>
  importSources(database, [convertJsonToRows(rows, sourceName)], {
    ...options,
    coerceTypes: false,
  });

/** Imports JSON and CSV files, and directories of them, as one input. See importFixtureRows. */
export const importFixtureFiles = async (database, paths, options = {}) =>
  importSources(database, await readRecordFiles(paths), { ...options, coerceTypes: true });

/** Imports the `bytes` of one JSON or CSV file. See importFixtureRows. */
export const importFixtureContent = async (database, { fileName, bytes }, options) =>
  importSources(database, [parseRecordFile(bytes, fileName)], { ...options, coerceTypes: true });
