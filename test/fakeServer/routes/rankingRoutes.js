import { findTextError, NICKNAME_RULE, normalizeText } from '@buzzerlog/common/text';
import { compareWinRates, countGames } from '@buzzerlog/common/winRate';
import { buildErrorResponse } from '../buildErrorResponse.js';
import { requireUser } from '../requireUser.js';

const buildRanking = (users) => {
  const rows = users
    .filter(({ profile }) => profile !== null)
    .map(({ userId, profile }) => ({ userId, ...profile, rank: null }));
  const playedRows = rows
    .filter((row) => countGames(row) > 0)
    .sort(
      (first, second) => compareWinRates(first, second) || countGames(second) - countGames(first),
    );
  const findRank = (row) => playedRows.findIndex((other) => compareWinRates(row, other) === 0) + 1;
  return [
    ...playedRows.map((row) => ({ ...row, rank: findRank(row) })),
    ...rows.filter((row) => countGames(row) === 0),
  ];
};

export const createRankingRoutes = (accounts) => ({
  'PUT /profile': requireUser(({ user, body: { nickname, wins, losses } }) => {
    if (findTextError(nickname, NICKNAME_RULE) || ![wins, losses].every(Number.isInteger)) {
      return buildErrorResponse('VALIDATION_FAILED', 'profile is not valid');
    }
    user.profile = { nickname: normalizeText(nickname), wins, losses };
    return { status: 204 };
  }),

  'DELETE /profile': requireUser(({ user }) => {
    accounts.deleteProfile(user);
    return { status: 204 };
  }),

  'GET /ranking': requireUser(({ user }) => ({
    body: user.profile ? buildRanking([user, ...user.friends]) : [],
  })),

  'DELETE /friends/:userId': requireUser(({ user, params }) => {
    const friend = [...user.friends].find(({ userId }) => userId === params.userId);
    if (friend) {
      accounts.deleteFriendship(user, friend);
    }
    return { status: 204 };
  }),
});
