import { createAdminAuthorizationHook } from '../../http/adminAuthorization.js';
import { ApiError } from '../../http/ApiError.js';
import { ImportError } from './ImportError.js';
import { importFixtureRows } from './importFixtures.js';

const ADMIN_BODY_LIMIT_BYTES = 5 * 1024 * 1024;

export const registerFixtureImportRoutes = async (app, { config, database, fixtureCache }) => {
  if (!config.adminToken) {
    return;
  }
  app.addHook('onRequest', createAdminAuthorizationHook(config.adminToken));

  app.put('/admin/fixtures', { bodyLimit: ADMIN_BODY_LIMIT_BYTES }, async (request) => {
    try {
      const summary = await importFixtureRows(database, request.body, {
        sourceName: 'request body',
      });
      await fixtureCache.refreshSeasonList();
      return summary;
    } catch (error) {
      throw error instanceof ImportError ? new ApiError('VALIDATION_FAILED', error.message) : error;
    }
  });
};
