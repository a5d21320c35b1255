import { isFixtureList, isSeasonIndex, isTeamList } from '../features/fixture/fixtureShapes';
import { readResponseBody } from './ApiError';

export const createFixtureApi = (httpClient) => ({
  getTeams: async () => readResponseBody(await httpClient.get('/teams'), isTeamList),

  getSeasonIndex: async () => readResponseBody(await httpClient.get('/seasons'), isSeasonIndex),

  getFixturesOnDate: async (date) =>
    readResponseBody(await httpClient.get('/fixtures', { params: { date } }), isFixtureList),

  getSchedule: async (season) => {
    const response = await httpClient.get('/fixtures', { params: { season } });
    return {
      season,
      updatedAt: response.headers['x-season-updated-at'] ?? null,
      fixtures: readResponseBody(response, isFixtureList),
    };
  },
});
