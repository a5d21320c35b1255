import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { DAY_MS } from '@buzzerlog/common/kstDate';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** Holds users, sign-in codes and invites in memory. Tests also use it to set up their data. */
export const createAccountStore = () => {
  const usersByEmail = new Map();
  const codesByEmail = new Map();
  const invitesByToken = new Map();

  /** Returns the user of `email`, created if needed, with a new token that revokes the last. */
  const signInUser = (email) => {
    if (!usersByEmail.has(email)) {
      usersByEmail.set(email, { userId: randomUUID(), email, profile: null, friends: new Set() });
    }
    return Object.assign(usersByEmail.get(email), { token: randomBytes(32).toString('hex') });
  };

  const deleteProfile = (user) => {
    user.profile = null;
    for (const { token, sender, isUsed } of invitesByToken.values()) {
      if (sender === user && !isUsed) {
        invitesByToken.delete(token);
      }
    }
  };

  const deleteFriendship = (user, friend) => {
    user.friends.delete(friend);
    friend.friends.delete(user);
  };

  return {
    signInUser,
    deleteProfile,
    deleteFriendship,

    findUserByEmail: (email) => usersByEmail.get(email),
    findUserByToken: (token) => [...usersByEmail.values()].find((user) => user.token === token),
    deleteUser: (user) => {
      deleteProfile(user);
      user.friends.forEach((friend) => deleteFriendship(user, friend));
      usersByEmail.delete(user.email);
    },

    createCode: (email) => codesByEmail.set(email, String(randomInt(1e6)).padStart(6, '0')),
    findCode: (email) => codesByEmail.get(email),
    deleteCode: (email) => codesByEmail.delete(email),

    createFriendship: (user, friend) => {
      user.friends.add(friend);
      friend.friends.add(user);
    },

    createInvite: (sender, overrides) => {
      const token = randomBytes(16).toString('hex');
      const expiresAt = new Date(Date.now() + INVITE_LIFETIME_MS).toISOString();
      invitesByToken.set(token, { token, sender, expiresAt, isUsed: false, ...overrides });
      return invitesByToken.get(token);
    },
    expireInvites: () => {
      for (const invite of invitesByToken.values()) {
        invite.expiresAt = new Date(0).toISOString();
      }
    },
    findInvite: (token) => invitesByToken.get(token),
  };
};
