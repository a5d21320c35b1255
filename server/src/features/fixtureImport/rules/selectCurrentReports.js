import { getIdentity, indexByIdentity } from './fixtureIdentity.js';

const PROGRESS_BY_STATUS = { postponed: 0, scheduled: 0, live: 1, final: 2 };

const getMatchKeys = (game) =>
  game.gameKey ? [getIdentity(game), game.gameKey] : [getIdentity(game)];

const removeOutdatedReports = (reports, storedFixtures) => {
  const reportByIdentity = indexByIdentity(reports);
  // A stored game that the input lists under another gmkey no longer holds its former one.
  const storedGames = storedFixtures.map((fixture) => ({
    ...fixture,
    gameKey: reportByIdentity.get(getIdentity(fixture))?.gameKey ?? fixture.gameKey,
  }));

  const maxProgressByKey = new Map();
  for (const game of [...storedGames, ...reports]) {
    for (const key of getMatchKeys(game)) {
      maxProgressByKey.set(
        key,
        Math.max(maxProgressByKey.get(key) ?? 0, PROGRESS_BY_STATUS[game.status]),
      );
    }
  }

  const isOutdated = (report) =>
    report.status !== 'postponed' &&
    getMatchKeys(report).some(
      (key) => maxProgressByKey.get(key) > PROGRESS_BY_STATUS[report.status],
    );
  return reports.filter((report) => !isOutdated(report));
};

/**
 * Returns the last report of each game. Without `force` it first removes the reports that are
 * behind the stored fixture or another report, matched by identity or by gmkey.
 */
export const selectCurrentReports = ({ reports, storedFixtures, force }) => [
  ...indexByIdentity(force ? reports : removeOutdatedReports(reports, storedFixtures)).values(),
];
