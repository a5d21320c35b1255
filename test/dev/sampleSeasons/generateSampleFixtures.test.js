import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getGameResult } from '@buzzerlog/common/gameResult';
import { DAY_MS } from '@buzzerlog/common/kstDate';
import fc from 'fast-check';
import { generateSampleFixtures } from '../../../dev/sampleSeasons/generateSampleFixtures.js';
import { TEAMS } from '../../../server/src/features/team/teams.js';

const generateFixturesAt = (dateTime) => generateSampleFixtures(TEAMS, Date.parse(dateTime));
const listUniqueValues = (fixtures, field) => [
  ...new Set(fixtures.map((fixture) => fixture[field])),
];

const midSeasonFixtures = generateFixturesAt('2027-01-08T12:00:00+09:00');
const filterFixtures = (season, seasonStage) =>
  midSeasonFixtures.filter(
    (fixture) => fixture.season === season && fixture.seasonStage === seasonStage,
  );

test('during a season, the sample has that season and the two before it', () => {
  assert.deepEqual(listUniqueValues(midSeasonFixtures, 'season'), [
    '2024-25',
    '2025-26',
    '2026-27',
  ]);
});

test('after the finals, the sample has the next season', () => {
  const fixtures = generateFixturesAt('2027-06-15T12:00:00+09:00');
  assert.deepEqual(listUniqueValues(fixtures, 'season'), ['2025-26', '2026-27', '2027-28']);
});

test('each team hosts each other team three times in a regular season', () => {
  const gameCounts = new Map();
  for (const { homeTeamId, awayTeamId } of filterFixtures('2026-27', 'regular')) {
    const matchup = `${homeTeamId}-${awayTeamId}`;
    gameCounts.set(matchup, (gameCounts.get(matchup) ?? 0) + 1);
  }
  assert.deepEqual([...gameCounts.values()], Array(90).fill(3));
});

test('no team plays twice on one date', () => {
  const teamDates = midSeasonFixtures.flatMap(({ date, homeTeamId, awayTeamId }) => [
    `${date} ${homeTeamId}`,
    `${date} ${awayTeamId}`,
  ]);
  assert.equal(new Set(teamDates).size, teamDates.length);
});

test('the finals of a finished season end with the fourth win of the champion', () => {
  const finals = filterFixtures('2025-26', 'finals');
  const { homeTeamId, awayTeamId, homeScore, awayScore } = finals.at(-1);
  const championId = homeScore > awayScore ? homeTeamId : awayTeamId;
  assert.equal(finals.filter((fixture) => getGameResult(fixture, championId) === 'win').length, 4);
});

test('a regular season in progress has no playoff games yet', () => {
  assert.deepEqual(filterFixtures('2026-27', 'playoffs'), []);
});

test('a game has no result until two hours after tip-off', () => {
  const fixtures = generateFixturesAt('2027-01-08T20:59:00+09:00');
  const { status, homeScore, awayScore } = fixtures.find(
    ({ tipoff }) => tipoff === '2027-01-08T19:00:00+09:00',
  );
  assert.deepEqual([status, homeScore, awayScore], ['scheduled', null, null]);
});

test('a game is final two hours after tip-off', () => {
  const fixtures = generateFixturesAt('2027-01-08T21:00:00+09:00');
  const { status } = fixtures.find(({ tipoff }) => tipoff === '2027-01-08T19:00:00+09:00');
  assert.equal(status, 'final');
});

test('no final is a tie', () => {
  const ties = midSeasonFixtures.filter(
    ({ status, homeScore, awayScore }) => status === 'final' && homeScore === awayScore,
  );
  assert.deepEqual(ties, []);
});

test('a later run only adds results to the games of the newest season', () => {
  const nowArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2040, 0) });
  const property = fc.property(nowArbitrary, fc.nat(365), (now, dayCount) => {
    const fixtures = generateSampleFixtures(TEAMS, now);
    const laterFixtures = generateSampleFixtures(TEAMS, now + dayCount * DAY_MS);
    for (const fixture of fixtures.filter(({ season }) => season === fixtures.at(-1).season)) {
      const laterFixture = laterFixtures.find(({ id }) => id === fixture.id);
      const scheduledFields =
        fixture.status === 'final' ? {} : { status: 'scheduled', homeScore: null, awayScore: null };
      assert.deepEqual({ ...laterFixture, ...scheduledFields }, fixture);
    }
  });
  const playoffExample = [Date.parse('2027-04-18T12:00:00+09:00'), 3];
  fc.assert(property, { seed: 20270108, numRuns: 15, examples: [playoffExample] });
});
