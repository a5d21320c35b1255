import { addDays } from '@buzzerlog/common/kstDate';
import fc from 'fast-check';
import { calculateSplits } from '../../../../mobile/src/features/stats/splits';
import { filterCountedAttendances } from '../../../../mobile/src/features/stats/totals';
import { assertProperty } from '../../../common/support/assertProperty';
import { buildFixture, buildStoredAttendance, HOME_LOSS } from '../../support/testData';
import { buildResultHistory } from './support/statsTestData';

const gameArbitrary = fc.record({
  dayIndex: fc.nat(1200),
  opponentId: fc.constantFrom('sk', 'samsung', 'lg', 'kt', 'kcc', 'db', 'mobis', 'sono', 'kogas'),
  isHome: fc.boolean(),
  isWin: fc.boolean(),
  isCheeringMyTeam: fc.boolean(),
  status: fc.constantFrom('final', 'final', 'live', 'postponed'),
});

const buildGameAttendance = ({
  dayIndex = 0,
  opponentId,
  isHome,
  isWin,
  isCheeringMyTeam = true,
  status = 'final',
}) =>
  buildStoredAttendance(
    buildFixture({
      date: addDays('2023-10-01', dayIndex),
      homeTeamId: isHome ? 'jkj' : opponentId,
      awayTeamId: isHome ? opponentId : 'jkj',
      status,
      ...(isHome !== isWin && HOME_LOSS),
    }),
    { cheeredTeamId: isCheeringMyTeam ? 'jkj' : opponentId },
  );

const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

test.each(['side', 'opponent', 'arena', 'weekday'])(
  'the %s split sums to the totals',
  (splitName) => {
    assertProperty(fc.array(gameArbitrary, { maxLength: 60, size: 'max' }), (games) => {
      const countedGames = games.filter((game) => game.isCheeringMyTeam && game.status === 'final');
      const attendances = filterCountedAttendances(games.map(buildGameAttendance), 'jkj');

      const rows = calculateSplits(attendances)[splitName];

      expect(sumField(rows, 'wins')).toBe(countedGames.filter(({ isWin }) => isWin).length);
      expect(sumField(rows, 'losses')).toBe(countedGames.filter(({ isWin }) => !isWin).length);
    });
  },
);

test('home is listed before away', () => {
  const attendances = [
    { opponentId: 'db', isHome: false, isWin: true },
    { opponentId: 'db', isHome: true, isWin: false },
  ].map(buildGameAttendance);

  expect(calculateSplits(attendances).side).toMatchObject([
    { key: 'home', wins: 0, losses: 1 },
    { key: 'away', wins: 1, losses: 0 },
  ]);
});

test('opponents are listed by win rate, with home and away games together', () => {
  const attendances = [
    { opponentId: 'db', isHome: false, isWin: true },
    { opponentId: 'db', isHome: true, isWin: false },
    { opponentId: 'lg', isHome: true, isWin: true },
  ].map(buildGameAttendance);

  expect(calculateSplits(attendances).opponent).toMatchObject([
    { key: 'lg', wins: 1, losses: 0 },
    { key: 'db', wins: 1, losses: 1 },
  ]);
});

test('weekdays follow the Korean date, from Monday to Sunday', () => {
  // 2026-11-01 is a Sunday.
  const attendances = buildResultHistory('WLW', { firstDate: '2026-11-01' }).reverse();

  expect(calculateSplits(attendances).weekday).toMatchObject([
    { key: 1, wins: 0 },
    { key: 2, wins: 1 },
    { key: 7, wins: 1 },
  ]);
});
