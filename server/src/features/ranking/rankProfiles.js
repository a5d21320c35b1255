import { compareWinRates, countGames } from '@buzzerlog/common/winRate';

const compareUserIds = (first, second) => (first.userId < second.userId ? -1 : 1);

const compareProfiles = (first, second) =>
  compareWinRates(first, second) ||
  countGames(second) - countGames(first) ||
  compareUserIds(first, second);

const buildRow = ({ userId, nickname, wins, losses }, rank) => ({
  userId,
  nickname,
  wins,
  losses,
  rank,
});

/** Sorts by exact win rate, then by games. Equal rates share a rank; 0-0 is last, with none. */
export const rankProfiles = (profiles) => {
  const sortedProfiles = profiles
    .filter((profile) => countGames(profile) > 0)
    .sort(compareProfiles);
  const rows = [];
  for (const profile of sortedProfiles) {
    const previousRow = rows.at(-1);
    const isTied = previousRow && compareWinRates(previousRow, profile) === 0;
    rows.push(buildRow(profile, isTied ? previousRow.rank : rows.length + 1));
  }
  const unrankedRows = profiles
    .filter((profile) => countGames(profile) === 0)
    .sort(compareUserIds)
    .map((profile) => buildRow(profile, null));
  return [...rows, ...unrankedRows];
};
