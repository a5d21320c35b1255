import { assertNoContent } from './ApiError';
import { buildAuthConfig } from './buildAuthConfig';

export const createLiveApi = (httpClient) => ({
  postDevice: async (token, { pushToken, platform }) =>
    assertNoContent(
      await httpClient.post('/devices', { pushToken, platform }, buildAuthConfig(token)),
    ),

  deleteDevice: async (token) =>
    assertNoContent(await httpClient.delete('/devices', buildAuthConfig(token))),

  postLiveWatch: async (token, fixtureId) =>
    assertNoContent(await httpClient.post('/live-watch', { fixtureId }, buildAuthConfig(token))),

  deleteLiveWatch: async (token) =>
    assertNoContent(await httpClient.delete('/live-watch', buildAuthConfig(token))),
});
