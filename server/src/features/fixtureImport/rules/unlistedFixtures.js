// The two rules that postpone a stored fixture which the input does not list.

import { ImportError } from '../ImportError.js';
import { getIdentity, indexByIdentity } from './fixtureIdentity.js';

const MIN_COMPLETE_PERCENTAGE = 90;

const isActive = ({ status }) => status !== 'postponed';

const collectGameKeys = (reports) => new Set(reports.map(({ gameKey }) => gameKey).filter(Boolean));

/** Returns the unlisted fixtures whose gmkey arrives in `currentReports` with a new identity. */
export const findRescheduledFixtures = ({ reports, currentReports, storedFixtures }) => {
  const activeFixtures = storedFixtures.filter(isActive);
  const activeFixtureByIdentity = indexByIdentity(activeFixtures);
  const movedGameKeys = collectGameKeys(
    currentReports.filter(
      (report) => activeFixtureByIdentity.get(getIdentity(report))?.gameKey !== report.gameKey,
    ),
  );
  const reportByIdentity = indexByIdentity(reports);
  return activeFixtures.filter(
    (fixture) => movedGameKeys.has(fixture.gameKey) && !reportByIdentity.has(getIdentity(fixture)),
  );
};

const findCompletenessError = (seasonFixtures, missingFixtures) => {
  const missingFinal = missingFixtures.find(({ status }) => status === 'final');
  if (missingFinal) {
    return `it lacks the final game ${missingFinal.id}`;
  }
  const listedCount = seasonFixtures.length - missingFixtures.length;
  return listedCount * 100 < seasonFixtures.length * MIN_COMPLETE_PERCENTAGE
    ? `it lists ${listedCount} of ${seasonFixtures.length} fixtures, less than ${MIN_COMPLETE_PERCENTAGE}%`
    : null;
};

/**
 * Returns the scheduled fixtures that are missing from the seasons which the input lists completely.
 * An incomplete season throws an ImportError, or is left as it is with `allowIncomplete`.
 */
export const findMissingFixtures = ({ reports, storedFixtures, allowIncomplete }) => {
  if (reports.length === 0 && !allowIncomplete) {
    throw new ImportError('the input is incomplete: it lists no league game');
  }
  const reportByIdentity = indexByIdentity(reports);
  const seasons = [...new Set(reports.map(({ season }) => season))];

  return seasons.flatMap((season) => {
    // No source lists a postponed fixture, so it does not count against completeness.
    const seasonFixtures = storedFixtures.filter(
      (fixture) => fixture.season === season && isActive(fixture),
    );
    const missingFixtures = seasonFixtures.filter(
      (fixture) => !reportByIdentity.has(getIdentity(fixture)),
    );
    const completenessError = findCompletenessError(seasonFixtures, missingFixtures);
    if (completenessError && !allowIncomplete) {
      throw new ImportError(`the input is incomplete for season ${season}: ${completenessError}`);
    }
    return completenessError ? [] : missingFixtures.filter(({ status }) => status === 'scheduled');
  });
};
