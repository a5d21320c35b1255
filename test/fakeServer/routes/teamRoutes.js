import { TEAMS } from '../../../server/src/features/team/teams.js';

export const teamRoutes = { 'GET /teams': () => ({ body: TEAMS }) };
