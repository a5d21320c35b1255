import { sendSerializedResponse, serializeResponse } from '../../http/serializedResponse.js';
import { TEAMS } from './teams.js';

const TEAMS_PATH = '/teams';
const TEAMS_RESPONSE = serializeResponse(TEAMS);

export const findTeamsResponse = (url) => (url === TEAMS_PATH ? TEAMS_RESPONSE : undefined);

export const registerTeamRoutes = async (app) => {
  app.get(TEAMS_PATH, async (request, reply) => sendSerializedResponse(reply, TEAMS_RESPONSE));
};
