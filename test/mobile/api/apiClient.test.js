import { createApiClient } from '../../../mobile/src/api/apiClient';
import { CAPTIVE_PORTAL_PAGE } from '../support/accountTestData';
import { startServer } from '../support/startServer';

test("the backend's refusal keeps its code", async () => {
  const server = await startServer();

  await expect(
    createApiClient({ apiUrl: server.url }).getRanking('unknown-token'),
  ).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

test.each([
  ['an HTML page with status 200', { html: CAPTIVE_PORTAL_PAGE }],
  ["another service's JSON error", { status: 401, body: { error: { code: 'LOGIN_REQUIRED' } } }],
  ['a row without totals', { body: [{ userId: '1', nickname: 'Ara', rank: 1 }] }],
  ['a reset connection', null],
])('%s is a network error', async (description, result) => {
  const server = await startServer();
  server.interceptOnce('GET /ranking', () => result);

  await expect(createApiClient({ apiUrl: server.url }).getRanking('token')).rejects.toMatchObject({
    code: 'NETWORK_ERROR',
  });
});
