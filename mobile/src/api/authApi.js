import { isServerAccount, isSession } from '../features/auth/accountShapes';
import { assertNoContent, readResponseBody } from './ApiError';
import { buildAuthConfig } from './buildAuthConfig';

export const createAuthApi = (httpClient) => ({
  requestCode: async ({ email, language }) =>
    assertNoContent(await httpClient.post('/auth/request', { email, language })),

  verifyCode: async ({ email, code }) =>
    readResponseBody(await httpClient.post('/auth/verify', { email, code }), isSession),

  revokeToken: async (token) =>
    assertNoContent(await httpClient.post('/auth/logout', {}, buildAuthConfig(token))),

  getAccount: async (token) =>
    readResponseBody(await httpClient.get('/account', buildAuthConfig(token)), isServerAccount),

  deleteAccount: async (token) =>
    assertNoContent(await httpClient.delete('/account', buildAuthConfig(token))),
});
