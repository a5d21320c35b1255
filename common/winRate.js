// "Totals" are `{ wins, losses }`.

export const countGames = ({ wins, losses }) => wins + losses;

/** Returns the percentage rounded half up to one decimal place, or null without games. */
export const calculateWinRate = (totals) => {
  const gameCount = countGames(totals);
  // Multiply before dividing: 23 / 80 * 100 is less than 28.75 in floating point.
  return gameCount === 0 ? null : Math.round((totals.wins * 1000) / gameCount) / 10;
};

/** Sort comparator: the higher exact win rate first. Both totals must have games. */
export const compareWinRates = (first, second) =>
  second.wins * countGames(first) - first.wins * countGames(second);
