/** Returns the key that a fixture shares with every report of the same game. */
export const getIdentity = ({ date, homeTeamId, awayTeamId }) =>
  `${date} ${homeTeamId}-${awayTeamId}`;

/** Indexes fixtures or reports. Of several with one identity, the last is kept. */
export const indexByIdentity = (games) => new Map(games.map((game) => [getIdentity(game), game]));
