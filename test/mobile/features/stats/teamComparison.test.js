import { compareWithTeam } from '../../../../mobile/src/features/stats/teamComparison';
import { buildFixture, buildStoredAttendance, HOME_LOSS } from '../../support/testData';

const WIN = buildFixture({ date: '2026-11-01' });
const LOSS = buildFixture({ date: '2026-11-02', ...HOME_LOSS });
const PLAYOFF_WIN = buildFixture({ date: '2027-04-20', seasonStage: 'playoffs' });
const EARLIER_SEASON_LOSS = buildFixture({ date: '2025-11-01', ...HOME_LOSS });

const compareFixtures = ({ attended, cached }) =>
  compareWithTeam(
    attended.map((fixture) => buildStoredAttendance(fixture)),
    new Map(cached.map((fixture) => [fixture.id, fixture])),
    'jkj',
  );

test("the team's totals include the games that I missed", () => {
  expect(compareFixtures({ attended: [WIN], cached: [WIN, LOSS] })).toEqual({
    seasons: ['2026-27'],
    teamTotals: { wins: 1, losses: 1 },
    advantagePoints: 50,
  });
});

test.each([
  ['a playoff game', PLAYOFF_WIN],
  ['a season that I did not attend', EARLIER_SEASON_LOSS],
  ['a game between other teams', buildFixture({ homeTeamId: 'sk', awayTeamId: 'lg' })],
  ['a live game', buildFixture({ status: 'live' })],
  ['a postponed game', buildFixture({ status: 'postponed' })],
])("the team's totals exclude %s", (description, fixture) => {
  const { teamTotals } = compareFixtures({ attended: [WIN], cached: [WIN, fixture] });

  expect(teamTotals).toEqual({ wins: 1, losses: 0 });
});

test('there is no comparison while one attended season is not cached', () => {
  expect(compareFixtures({ attended: [WIN, EARLIER_SEASON_LOSS], cached: [WIN, LOSS] })).toBeNull();
});

test('there is no comparison while the cache is older than a record', () => {
  const cached = [WIN, { ...LOSS, status: 'scheduled' }];

  expect(compareFixtures({ attended: [WIN, LOSS], cached })).toBeNull();
});

test('there is no comparison without a regular-season result', () => {
  expect(compareFixtures({ attended: [PLAYOFF_WIN], cached: [PLAYOFF_WIN] })).toBeNull();
});
