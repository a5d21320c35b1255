import { isDeepStrictEqual } from 'node:util';
import { findArenaById } from '../../arena/arenas.js';
import { createFieldError } from '../ImportError.js';
import { applyReport, postponeFixture } from './applyReport.js';
import { getIdentity, indexByIdentity } from './fixtureIdentity.js';
import { selectCurrentReports } from './selectCurrentReports.js';
import { findMissingFixtures, findRescheduledFixtures } from './unlistedFixtures.js';

const validateNewIds = (newReports, storedFixtures) => {
  const gameById = new Map(storedFixtures.map((fixture) => [fixture.id, fixture]));
  for (const report of newReports) {
    const { id, location } = report;
    if (gameById.has(id)) {
      const expected = `unique, but it belongs to the game ${getIdentity(gameById.get(id))}`;
      throw createFieldError({ location, field: 'id', expected, value: id });
    }
    gameById.set(id, report);
  }
};

// A repeated report of a live game advances `reportedAt`, which alone is not an update.
const isUnchanged = ({ fixture, previousFixture }) =>
  isDeepStrictEqual({ ...fixture, reportedAt: null }, { ...previousFixture, reportedAt: null });

const listUnknownArenas = (reports) => [
  ...new Set(reports.filter(({ arenaId }) => !findArenaById(arenaId)).map(({ arena }) => arena)),
];

/** Applies the import rules without side effects. Returns `{ summary, changes }`. */
export const planImport = ({ reports, rowCount, storedFixtures, reportedAt, options }) => {
  const { force, postponeMissing, allowIncomplete } = options;
  const storedFixtureByIdentity = indexByIdentity(storedFixtures);
  const currentReports = selectCurrentReports({ reports, storedFixtures, force });
  const newReports = currentReports.filter(
    (report) => !storedFixtureByIdentity.has(getIdentity(report)),
  );
  validateNewIds(newReports, storedFixtures);

  const reportChanges = currentReports.map((report) => {
    const previousFixture = storedFixtureByIdentity.get(getIdentity(report)) ?? null;
    return { fixture: applyReport(report, previousFixture, reportedAt), previousFixture };
  });

  const rescheduledFixtures = new Set(
    findRescheduledFixtures({ reports, currentReports, storedFixtures }),
  );
  const remainingFixtures = storedFixtures.filter((fixture) => !rescheduledFixtures.has(fixture));
  const missingFixtures = postponeMissing
    ? findMissingFixtures({ reports, storedFixtures: remainingFixtures, allowIncomplete })
    : [];
  const postponements = [...rescheduledFixtures, ...missingFixtures].map((previousFixture) => ({
    fixture: postponeFixture(previousFixture),
    previousFixture,
  }));

  const changes = [...reportChanges, ...postponements];
  const unchangedCount = changes.filter(isUnchanged).length;
  return {
    summary: {
      createdCount: newReports.length,
      updatedCount: changes.length - newReports.length - unchangedCount,
      unchangedCount,
      skippedCount: rowCount - currentReports.length,
      unknownArenas: listUnknownArenas(currentReports),
    },
    changes,
  };
};
