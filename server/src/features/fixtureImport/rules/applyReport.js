const UNPLAYED_FIELDS = {
  homeScore: null,
  awayScore: null,
  quarter: null,
  gameClock: null,
  endedAt: null,
  reportedAt: null,
};

// Sources send 0-0 before tip-off and a stale quarter after the end, so each status takes only the
// fields that apply to it.
const getStatusFields = (report, storedFixture, reportedAt) => {
  if (report.status === 'live') {
    return {
      homeScore: report.homeScore ?? storedFixture?.homeScore ?? 0,
      awayScore: report.awayScore ?? storedFixture?.awayScore ?? 0,
      quarter: report.quarter,
      gameClock: report.gameClock,
      reportedAt,
    };
  }
  if (report.status === 'final') {
    const { homeScore, awayScore, endedAt = storedFixture?.endedAt ?? null } = report;
    return { homeScore, awayScore, endedAt };
  }
  return {};
};

/** Returns the fixture that results from `report`. `storedFixture` is null for a new game. */
export const applyReport = (report, storedFixture, reportedAt) => {
  const { location, ...fields } = report;
  return {
    ...fields,
    id: storedFixture?.id ?? report.id,
    gameKey: report.gameKey ?? storedFixture?.gameKey ?? null,
    seasonStage: report.seasonStage ?? storedFixture?.seasonStage ?? 'regular',
    ...UNPLAYED_FIELDS,
    ...getStatusFields(report, storedFixture, reportedAt),
  };
};

export const postponeFixture = (fixture) => ({
  ...fixture,
  ...UNPLAYED_FIELDS,
  status: 'postponed',
});
