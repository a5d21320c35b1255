import fc from 'fast-check';
import { findLuckyCharms } from '../../../../mobile/src/features/stats/luckyCharms';
import { buildAttendanceHistory } from '../../support/testData';

const buildGames = (wins, losses, overrides) => [
  ...Array(wins).fill({ result: 'win', ...overrides }),
  ...Array(losses).fill({ result: 'loss', ...overrides }),
];

/** Each of `gameLists` is played after the one before it. */
const findCharms = (...gameLists) =>
  findLuckyCharms(buildAttendanceHistory(gameLists.flat()).reverse());

test('3-2 qualifies against an overall 5-5', () => {
  const charms = findCharms(buildGames(3, 2, { foodIds: ['beer'] }), buildGames(2, 3));

  expect(charms).toMatchObject([
    { kind: 'food', key: 'beer', wins: 3, losses: 2, advantagePoints: 10 },
  ]);
});

test('3-2 does not qualify against an overall 6-5', () => {
  expect(findCharms(buildGames(3, 2, { foodIds: ['beer'] }), buildGames(3, 3))).toEqual([]);
});

test('2-0 has too few games', () => {
  expect(findCharms(buildGames(2, 0, { foodIds: ['beer'] }), buildGames(0, 5))).toEqual([]);
});

test('the highest rate wins over more games', () => {
  const charms = findCharms(
    buildGames(3, 0, { companionIds: ['Mina'] }),
    buildGames(8, 1, { companionIds: ['Jun'] }),
    buildGames(0, 9),
  );

  expect(charms).toMatchObject([{ kind: 'companion', key: 'Mina' }]);
});

test('equal rates go to the item with more games', () => {
  const charms = findCharms(
    buildGames(4, 0, { foodIds: ['beer'] }),
    buildGames(3, 0, { foodIds: ['nachos'] }),
    buildGames(0, 5),
  );

  expect(charms).toMatchObject([{ key: 'beer' }]);
});

test('equal rates and games go to the most recent item', () => {
  const charms = findCharms(
    buildGames(3, 0, { foodIds: ['beer'] }),
    buildGames(3, 0, { foodIds: ['nachos'] }),
    buildGames(0, 5),
  );

  expect(charms).toMatchObject([{ key: 'nachos' }]);
});

test('an arena can be a charm', () => {
  const charms = findCharms(buildGames(3, 0, { arenaId: 'other-arena' }), buildGames(1, 3));

  expect(charms).toMatchObject([{ kind: 'arena', key: 'other-arena' }]);
});

test('an item present at every game is never a charm', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('win', 'loss'), { maxLength: 40 }), (results) => {
      expect(findCharms(results.map((result) => ({ result, foodIds: ['beer'] })))).toEqual([]);
    }),
    { seed: 20270108 },
  );
});
