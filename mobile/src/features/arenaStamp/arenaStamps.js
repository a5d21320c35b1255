import { createSelector } from '@reduxjs/toolkit';
import { groupByKeys } from '../../utils/collections';
import { selectTeams } from '../fixture/fixtureSlice';
import { selectStartedInPeriod } from '../stats/periodSelectors';

/** The first parameter is a fixture or a team; both carry an arena's id and names. */
const buildStamp = ({ arenaId, arena, arenaKo }, visits) => ({
  key: arenaId,
  arena,
  arenaKo,
  visits,
});

/**
 * Returns `{ key, arena, arenaKo, visits }` for each visited arena in order of first visit, then for
 * each other home arena of `teams`. `attendances` are newest first, and `visits` oldest first.
 */
const collectArenaStamps = (attendances, teams) => {
  const visitsByArenaId = groupByKeys([...attendances].reverse(), ({ fixture }) => [
    fixture.arenaId,
  ]);
  const unvisitedTeamsByArenaId = groupByKeys(
    teams.filter(({ arenaId }) => !visitsByArenaId.has(arenaId)),
    ({ arenaId }) => [arenaId],
  );
  return [
    ...[...visitsByArenaId.values()].map((visits) => buildStamp(visits.at(-1).fixture, visits)),
    ...[...unvisitedTeamsByArenaId.values()].map(([team]) => buildStamp(team, [])),
  ];
};

export const countCollectedStamps = (stamps) =>
  stamps.filter(({ visits }) => visits.length > 0).length;

export const selectArenaStamps = createSelector(
  [selectStartedInPeriod, selectTeams],
  collectArenaStamps,
);
