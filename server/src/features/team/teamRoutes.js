import { negotiateResponse, serializeResponse } from '../../http/serializedResponse.js';
import { TEAMS } from './teams.js';

export const registerTeamRoutes = async (app) => {
  const response = serializeResponse(TEAMS);
  app.get('/teams', async (request, reply) => negotiateResponse(request, reply, response));
};
