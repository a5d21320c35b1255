import { negotiateResponse, serializeResponse } from '../../http/serializedResponse.js';
import { TEAMS } from './teams.js';

export const registerTeamRoutes = async (app) => {
  const response = serializeResponse(TEAMS);
  app.get('/teams', (request, reply) => {
    reply.send(negotiateResponse(request, reply, response));
  });
};
