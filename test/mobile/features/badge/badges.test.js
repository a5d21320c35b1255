import { calculateBadges } from '../../../../mobile/src/features/badge/badges';
import {
  buildAttendanceHistory,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';
import { buildResultHistory } from '../stats/support/statsTestData';

/** `attendances` are counted records, oldest first. */
const calculateBadge = (badgeKey, attendances) => {
  const newestFirst = [...attendances].reverse();
  return calculateBadges(newestFirst, newestFirst).find(({ key }) => key === badgeKey);
};

const buildAttendances = (...fixtureOverrides) =>
  fixtureOverrides.map((overrides) => buildStoredAttendance(buildFixture(overrides)));

const AWAY_AT_DB = { homeTeamId: 'db', awayTeamId: 'jkj' };

test('nine games do not earn the badge for ten', () => {
  expect(calculateBadge('tenGames', buildResultHistory('L'.repeat(9)))).toMatchObject({
    progress: 9,
    earningAttendance: null,
  });
});

test('the tenth game earns the badge for ten', () => {
  expect(calculateBadge('tenGames', buildResultHistory('L'.repeat(12)))).toMatchObject({
    progress: 10,
    earningAttendance: { fixture: { date: '2026-11-10' } },
  });
});

test('only wins advance the badge for ten wins', () => {
  expect(calculateBadge('tenWins', buildResultHistory('WLWLL')).progress).toBe(2);
});

test('the progress of the streak badge is the longest win streak', () => {
  expect(calculateBadge('winStreak', buildResultHistory('WWLWWWLLLLW')).progress).toBe(3);
});

test('the first streak of five earns the streak badge', () => {
  const { earningAttendance } = calculateBadge('winStreak', buildResultHistory('WLWWWWWLWWWWWW'));

  expect(earningAttendance.fixture.date).toBe('2026-11-07');
});

test.each([
  [83, 1],
  [84, 0],
  [79, 0],
])(
  'a home score of %i against 80 gives the close-win badge a progress of %i',
  (homeScore, expectedProgress) => {
    expect(
      calculateBadge('closeWin', buildAttendances({ homeScore, awayScore: 80 })).progress,
    ).toBe(expectedProgress);
  },
);

test('only cheering for the away team advances the away badge', () => {
  expect(calculateBadge('awayGames', buildAttendances({}, {}, AWAY_AT_DB)).progress).toBe(1);
});

test('an arena advances the arena badge once', () => {
  expect(calculateBadge('arenas', buildAttendances({}, {}, AWAY_AT_DB)).progress).toBe(2);
});

test('both teams of a game advance the badge for all teams', () => {
  expect(calculateBadge('allTeams', buildAttendances({}, AWAY_AT_DB)).progress).toBe(3);
});

test.each([
  ['regular', 0],
  ['playoffs', 1],
  ['finals', 1],
])('the stage %s gives the postseason badge a progress of %i', (seasonStage, expectedProgress) => {
  expect(calculateBadge('postseason', buildAttendances({ seasonStage })).progress).toBe(
    expectedProgress,
  );
});

test('the progress of the companion badge is the most games with one companion', () => {
  const attendances = buildAttendanceHistory([
    { companionIds: ['Mina', 'Jun'] },
    { companionIds: ['Sora'] },
    { companionIds: ['Jun', 'Mina'] },
  ]);

  expect(calculateBadge('companion', attendances).progress).toBe(2);
});

test('each distinct food advances the food badge', () => {
  const attendances = buildAttendanceHistory([
    { foodIds: ['beer', 'pizza'] },
    { foodIds: ['beer', 'gimbap'] },
  ]);

  expect(calculateBadge('foods', attendances).progress).toBe(3);
});
