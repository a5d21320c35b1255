import { upsertUser } from '../server/src/features/auth/accountQueries.js';
import { insertFriendship } from '../server/src/features/ranking/friendshipQueries.js';
import { upsertProfiles } from '../server/src/features/ranking/profileQueries.js';

// The first has no games, so signing in with an empty app does not ask to replace its totals.
export const TEST_ACCOUNTS = [
  { email: 'rookie@example.com', nickname: '새내기', wins: 0, losses: 0 },
  { email: 'veteran@example.com', nickname: '승리요정', wins: 30, losses: 10 },
  { email: 'shooter@example.com', nickname: '삼점슛', wins: 14, losses: 6 },
  { email: 'courtside@example.com', nickname: 'Courtside', wins: 6, losses: 4 },
  { email: 'buzzer@example.com', nickname: '버저비터', wins: 3, losses: 2 },
  { email: 'chicken@example.com', nickname: '치킨한입', wins: 3, losses: 4 },
];

/** Creates `accounts` as friends of each other, unless the database already has a user. */
export const seedAccounts = (database, accounts) =>
  database.runTransaction(async (transaction) => {
    if ((await transaction.query('SELECT FROM users LIMIT 1')).rowCount > 0) {
      return;
    }
    const userIds = [];
    for (const { email, ...profile } of accounts) {
      const userId = await upsertUser(transaction, email);
      await upsertProfiles(transaction, [{ userId, ...profile }]);
      for (const friendId of userIds) {
        await insertFriendship(transaction, userId, friendId);
      }
      userIds.push(userId);
    }
  });
