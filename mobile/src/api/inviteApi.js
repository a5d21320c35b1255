import { isCreatedInvite, isReceivedInvite } from '../features/invite/inviteShapes';
import { assertNoContent, readResponseBody } from './ApiError';
import { buildAuthConfig } from './buildAuthConfig';

export const createInviteApi = (httpClient) => ({
  createInvite: async (token, fixtureId) => {
    const response = await httpClient.post('/invites', { fixtureId }, buildAuthConfig(token));
    return readResponseBody(response, isCreatedInvite);
  },

  /** `token` is null for a signed-out user. */
  getInvite: async (token, inviteToken) => {
    const config = token === null ? {} : buildAuthConfig(token);
    const response = await httpClient.get(`/invites/${inviteToken}`, config);
    return readResponseBody(response, isReceivedInvite);
  },

  acceptInvite: async (token, inviteToken) =>
    assertNoContent(
      await httpClient.post(`/invites/${inviteToken}/accept`, {}, buildAuthConfig(token)),
    ),
});
