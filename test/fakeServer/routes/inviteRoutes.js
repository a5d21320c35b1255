import { buildErrorResponse } from '../buildErrorResponse.js';
import { requireUser } from '../requireUser.js';

export const buildInviteUrl = ({ token }) => `https://buzzerlog.test/invite/${token}`;

const findRefusalCode = (invite, user) => {
  if (!invite) {
    return 'INVITE_NOT_FOUND';
  }
  const checks = [
    ['INVITE_OWN', invite.sender === user],
    ['INVITE_USED', invite.isUsed],
    ['INVITE_EXPIRED', Date.parse(invite.expiresAt) <= Date.now()],
    ['ALREADY_FRIENDS', invite.sender.friends.has(user)],
  ];
  return checks.find(([, isRefused]) => isRefused)?.[0];
};

const buildRefusal = (code) => buildErrorResponse(code, 'invite is refused');

export const createInviteRoutes = (accounts, fixtureStore) => {
  const findFixture = (fixtureId) =>
    fixtureStore.getFixtures().find(({ id }) => id === fixtureId) ?? null;

  return {
    'POST /invites': requireUser(({ user, body: { fixtureId } }) => {
      if (!user.profile) {
        return buildRefusal('PROFILE_REQUIRED');
      }
      if (fixtureId !== undefined && !findFixture(fixtureId)) {
        return buildRefusal('NOT_FOUND');
      }
      const invite = accounts.createInvite(user, { fixtureId });
      return {
        status: 201,
        body: { token: invite.token, url: buildInviteUrl(invite), expiresAt: invite.expiresAt },
      };
    }),

    'GET /invites/:token': ({ user, params }) => {
      const invite = accounts.findInvite(params.token);
      const refusalCode = findRefusalCode(invite, user);
      if (refusalCode) {
        return buildRefusal(refusalCode);
      }
      return {
        body: {
          senderNickname: invite.sender.profile.nickname,
          fixture: findFixture(invite.fixtureId),
        },
      };
    },

    'POST /invites/:token/accept': requireUser(({ user, params }) => {
      const invite = accounts.findInvite(params.token);
      const refusalCode = findRefusalCode(invite, user);
      if (refusalCode || !user.profile) {
        return buildRefusal(refusalCode ?? 'PROFILE_REQUIRED');
      }
      invite.isUsed = true;
      accounts.createFriendship(user, invite.sender);
      return { status: 204 };
    }),
  };
};
