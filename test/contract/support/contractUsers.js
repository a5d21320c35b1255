import { sendRequest } from '../../server/support/sendRequest.js';
import { createInviteToken, signInUser } from '../../server/support/testUsers.js';

/** Signs a new user in and uploads their profile, through HTTP alone. */
export const signUpWithProfile = async (server, nickname, wins = 0, losses = 0) => {
  const user = await signInUser(server, `${nickname.toLowerCase()}@example.com`);
  await sendRequest(server, 'PUT /profile', { user, body: { nickname, wins, losses } });
  return user;
};

export const acceptInvite = (server, user, inviteToken) =>
  sendRequest(server, `POST /invites/${inviteToken}/accept`, { user, body: {} });

/** Returns the token of the invite that the friendship used. */
export const createFriendship = async (server, sender, recipient) => {
  const inviteToken = await createInviteToken(server, sender);
  await acceptInvite(server, recipient, inviteToken);
  return inviteToken;
};

/** Returns each row of the user's ranking as `<rank> <nickname>`. */
export const fetchRanks = async (server, user) => {
  const { body } = await sendRequest(server, 'GET /ranking', { user });
  return body.map(({ rank, nickname }) => `${rank} ${nickname}`);
};
