const FIRST_UPDATE_TIMESTAMP = Date.parse('2026-10-01T00:00:00Z');

const compareByTipoff = (first, second) =>
  Date.parse(first.tipoff) - Date.parse(second.tipoff) || first.id.localeCompare(second.id);

const serializeSeason = (fixtures, season) =>
  JSON.stringify(fixtures.filter((fixture) => fixture.season === season));

/** Holds fixtures in memory. A season's `updatedAt` changes only when its fixtures do. */
export const createFixtureStore = () => {
  let fixtures = [];
  let seasons = [];
  let updateCount = 0;

  const findSeason = (season) => seasons.find((entry) => entry.season === season);

  const setFixtures = (newFixtures) => {
    const sortedFixtures = newFixtures.map((fixture) => ({ ...fixture })).sort(compareByTipoff);
    const updatedAt = new Date(FIRST_UPDATE_TIMESTAMP + updateCount).toISOString();
    const seasonNames = [...new Set(sortedFixtures.map(({ season }) => season))].sort().reverse();
    seasons = seasonNames.map((season) =>
      serializeSeason(fixtures, season) === serializeSeason(sortedFixtures, season)
        ? findSeason(season)
        : { season, updatedAt },
    );
    fixtures = sortedFixtures;
    updateCount += 1;
  };

  return { setFixtures, findSeason, getFixtures: () => fixtures, getSeasons: () => seasons };
};
