import { findFixtureFilterError } from '../../../server/src/features/fixture/fixtureFilter.js';
import { buildErrorResponse } from '../buildErrorResponse.js';

export const createFixtureRoutes = (fixtureStore) => ({
  'GET /seasons': () => ({ body: fixtureStore.getSeasons() }),

  'GET /fixtures': ({ query }) => {
    const filterError = findFixtureFilterError(query);
    if (filterError) {
      return buildErrorResponse('VALIDATION_FAILED', filterError);
    }
    const storedSeason = fixtureStore.findSeason(query.season);
    return {
      headers: storedSeason ? { 'x-season-updated-at': storedSeason.updatedAt } : {},
      body: fixtureStore
        .getFixtures()
        .filter(({ date, season }) => date === query.date || season === query.season),
    };
  },
});
