import { buildTestContent, buildTipoffContent } from '../../support/gameDay';

test('the scoreboard has both teams, both scores, the quarter and the clock', () => {
  expect(buildTestContent().scoreboard).toMatchObject({
    homeTeam: { name: 'Jung Kwan Jang', crest: { initials: 'JKJ', color: '#C8102E' } },
    awayTeam: { name: 'Samsung', crest: { initials: 'SS', color: '#0053A6' } },
    homeScore: 54,
    awayScore: 50,
    periodText: 'Q3',
    gameClock: '04:12',
  });
});

test.each([
  [{ quarter: 4 }, 'Q4'],
  [{ quarter: 5 }, 'OT1'],
  [{ quarter: 7 }, 'OT3'],
  [{ quarter: null }, 'Live'],
  [{ quarter: 4, status: 'final' }, 'Final'],
])('the period of %j is %s', (overrides, expectedText) => {
  expect(buildTestContent(overrides).scoreboard.periodText).toBe(expectedText);
});

test.each([
  ['en', 'Jung Kwan Jang 54 : 50 Samsung', 'Q3 · 04:12'],
  ['ko', '정관장 54 : 50 삼성', '3쿼터 · 04:12'],
])('the %s notification has the score and the period', (language, title, body) => {
  expect(buildTestContent({}, language).notification).toMatchObject({ title, body });
});

test('a source without a clock gives the quarter alone', () => {
  expect(buildTestContent({ gameClock: null }).notification.body).toBe('Q3');
});

test('a scheduled game has the matchup in place of a score', () => {
  expect(buildTipoffContent('2027-01-10').notification).toMatchObject({
    title: 'Jung Kwan Jang vs Samsung',
    body: 'Tip-off',
  });
});

test('the score is stale 10 minutes after the last report', () => {
  expect(buildTestContent().staleAt).toBe(Date.parse('2027-01-08T20:20:00+09:00'));
});

test('a game with no report is stale 10 minutes after tip-off', () => {
  expect(buildTipoffContent('2027-01-10').staleAt).toBe(Date.parse('2027-01-10T19:10:00+09:00'));
});
