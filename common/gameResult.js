export const isTeamPlaying = (fixture, teamId) =>
  fixture.homeTeamId === teamId || fixture.awayTeamId === teamId;

export const getOpponentId = (fixture, teamId) =>
  fixture.homeTeamId === teamId ? fixture.awayTeamId : fixture.homeTeamId;

/** Returns the score of `teamId` minus its opponent's. The fixture must have scores. */
export const getScoreMargin = (fixture, teamId) =>
  fixture.homeTeamId === teamId
    ? fixture.homeScore - fixture.awayScore
    : fixture.awayScore - fixture.homeScore;

/** Returns `win`, `loss`, `pending` or `void` for `teamId`, which must play in `fixture`. */
export const getGameResult = (fixture, teamId) => {
  if (fixture.status === 'postponed') {
    return 'void';
  }
  if (fixture.status !== 'final') {
    return 'pending';
  }
  return getScoreMargin(fixture, teamId) > 0 ? 'win' : 'loss';
};
