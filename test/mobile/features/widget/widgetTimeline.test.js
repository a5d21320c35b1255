import {
  findCurrentEntry,
  findDueResultCheck,
} from '../../../../mobile/src/features/widget/widgetTimeline';
import { buildTestTimeline } from '../../support/gameDay';
import { buildFixture, HOME_LOSS } from '../../support/testData';

const NEXT_FIXTURE = buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' });

const buildGameDayTimeline = (overrides, options) =>
  buildTestTimeline([buildFixture({ date: '2027-01-08', ...overrides }), NEXT_FIXTURE], options);

const parseKst = (dateTime) => Date.parse(`${dateTime}:00+09:00`);

const findEntry = (timeline, dateTime) => findCurrentEntry(timeline, parseKst(dateTime));

test('an entry has the opponent, date and day count', () => {
  expect(buildTestTimeline([NEXT_FIXTURE]).entries[0]).toEqual({
    startsAt: parseKst('2027-01-08T00:00'),
    isWin: false,
    crest: { initials: 'DB', color: '#00703C' },
    badge: 'Home',
    headline: 'D-2',
    title: 'vs DB',
    detail: 'Sun, Jan 10 · 19:00',
    arena: 'Anyang Jung Kwan Jang Arena',
  });
});

test('an away game shows the home team as the opponent', () => {
  const timeline = buildGameDayTimeline({ homeTeamId: 'sk', awayTeamId: 'jkj', status: 'live' });

  expect(timeline.entries[0]).toMatchObject({ badge: 'Away', title: 'vs SK' });
});

test.each([
  ['2027-01-08T23:59', 'D-2'],
  ['2027-01-09T00:00', 'D-1'],
  ['2027-01-10T00:00', 'D-DAY'],
])('at %s KST the day count is %s', (dateTime, expectedHeadline) => {
  expect(findEntry(buildTestTimeline([NEXT_FIXTURE]), dateTime).headline).toBe(expectedHeadline);
});

test.each([
  ['a lead in a live game', { status: 'live' }, 'D-DAY'],
  ['a win', {}, 'WIN!'],
  ['a loss', HOME_LOSS, 'D-2'],
  ['a postponed game', { status: 'postponed' }, 'D-2'],
])('the headline follows %s', (_title, overrides, expectedHeadline) => {
  expect(buildGameDayTimeline(overrides).entries[0].headline).toBe(expectedHeadline);
});

test("an away win shows my team's score first", () => {
  const timeline = buildGameDayTimeline({ homeTeamId: 'sk', awayTeamId: 'jkj', ...HOME_LOSS });

  expect(timeline.entries[0].detail).toBe('80 : 70');
});

test('"WIN!" lasts until midnight', () => {
  const timeline = buildGameDayTimeline({ endedAt: '2027-01-08T20:55:00+09:00' });

  expect(findEntry(timeline, '2027-01-08T23:59').headline).toBe('WIN!');
  expect(findEntry(timeline, '2027-01-09T00:00').headline).toBe('D-1');
});

test('a win that ends at 00:07 lasts until the next midnight', () => {
  const timeline = buildGameDayTimeline(
    { tipoff: '2027-01-08T21:50:00+09:00', endedAt: '2027-01-09T00:07:00+09:00' },
    { today: '2027-01-09' },
  );

  expect(findEntry(timeline, '2027-01-09T23:59').headline).toBe('WIN!');
  expect(findEntry(timeline, '2027-01-10T00:00').headline).toBe('D-DAY');
});

test.each([
  ['21:59', 'D-1'],
  ['22:00', 'WIN!'],
])('without endedAt, the day after a %s tip-off shows %s', (time, expectedHeadline) => {
  const timeline = buildGameDayTimeline({ tipoff: `2027-01-08T${time}:00+09:00` });

  expect(findEntry(timeline, '2027-01-09T12:00').headline).toBe(expectedHeadline);
});

test('"WIN!" takes precedence over "D-DAY"', () => {
  const timeline = buildGameDayTimeline({
    date: '2027-01-09',
    endedAt: '2027-01-10T00:07:00+09:00',
  });

  expect(findEntry(timeline, '2027-01-10T12:00').headline).toBe('WIN!');
});

test('the off-season state follows the last game', () => {
  expect(findEntry(buildTestTimeline([NEXT_FIXTURE]), '2027-01-11T00:00')).toMatchObject({
    crest: { initials: 'JKJ' },
    title: 'No games ahead',
  });
});

test.each([
  ['before onboarding', { myTeam: undefined }],
  ['without a cached schedule', { isScheduleCached: false }],
])('%s, the widget asks to open the app', (_title, options) => {
  expect(buildTestTimeline([], options).entries[0].title).toBe('Open BuzzerLog');
});

test('an expired timeline asks to open the app', () => {
  const timeline = buildTestTimeline([buildFixture({ date: '2027-04-01', status: 'scheduled' })]);

  expect(findEntry(timeline, '2027-03-08T23:59').headline).toBe('D-24');
  expect(findEntry(timeline, '2027-03-09T00:00').title).toBe('Open BuzzerLog');
});

test('a result check has the address of the score and an entry for each outcome', () => {
  const [check] = buildGameDayTimeline({ status: 'scheduled' }).resultChecks;

  expect(check).toMatchObject({
    scoreUrl: 'https://api.buzzerlog.test/fixtures?date=2027-01-08',
    isMyTeamHome: true,
    defaultEndedAt: parseKst('2027-01-08T21:00'),
    winEntry: { headline: 'WIN!', title: 'vs Samsung' },
    noWinEntry: { headline: 'D-2', title: 'vs DB', startsAt: parseKst('2027-01-08T00:00') },
  });
});

test.each([
  ['19:00', '2027-01-08T20:39', undefined],
  ['19:00', '2027-01-08T20:40', '20270108-jkj-samsung'],
  ['19:00', '2027-01-09T00:00', undefined],
  ['22:00', '2027-01-09T23:59', '20270108-jkj-samsung'],
])('for a %s tip-off, the check due at %s is %s', (time, dateTime, expectedId) => {
  const timeline = buildGameDayTimeline({ status: 'live', tipoff: `2027-01-08T${time}:00+09:00` });

  expect(findDueResultCheck(timeline, parseKst(dateTime))?.fixtureId).toBe(expectedId);
});
