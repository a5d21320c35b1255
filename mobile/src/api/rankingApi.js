import { isRanking } from '../features/ranking/rankingShapes';
import { assertNoContent, readResponseBody } from './ApiError';
import { buildAuthConfig } from './buildAuthConfig';

export const createRankingApi = (httpClient) => ({
  putProfile: async (token, { nickname, wins, losses }) =>
    assertNoContent(
      await httpClient.put('/profile', { nickname, wins, losses }, buildAuthConfig(token)),
    ),

  deleteProfile: async (token) =>
    assertNoContent(await httpClient.delete('/profile', buildAuthConfig(token))),

  getRanking: async (token) =>
    readResponseBody(await httpClient.get('/ranking', buildAuthConfig(token)), isRanking),

  deleteFriend: async (token, userId) =>
    assertNoContent(await httpClient.delete(`/friends/${userId}`, buildAuthConfig(token))),
});
