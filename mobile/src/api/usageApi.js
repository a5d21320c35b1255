import { assertNoContent } from './ApiError';

export const createUsageApi = (httpClient) => ({
  postUsage: async ({ installId, attendanceCount, day }) =>
    assertNoContent(await httpClient.post('/usage', { installId, attendanceCount, day })),
});
