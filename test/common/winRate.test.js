import { calculateWinRate, compareWinRates, countGames } from '@buzzerlog/common/winRate';
import fc from 'fast-check';
import { assertProperty } from './support/assertProperty';

const totalsArbitrary = fc
  .record({ wins: fc.nat(10_000), losses: fc.nat(10_000) })
  .filter(({ wins, losses }) => wins + losses > 0);

test('countGames adds wins and losses', () => {
  expect(countGames({ wins: 26, losses: 14 })).toBe(40);
});

test('calculateWinRate is null without games', () => {
  expect(calculateWinRate({ wins: 0, losses: 0 })).toBeNull();
});

test.each([
  [1, 0, 100],
  [0, 3, 0],
  [1, 2, 33.3],
  [2, 1, 66.7],
])('calculateWinRate of %i-%i is %d', (wins, losses, expectedRate) => {
  expect(calculateWinRate({ wins, losses })).toBe(expectedRate);
});

test.each([
  [41, 39, 51.3],
  [23, 57, 28.8],
])('calculateWinRate rounds %i-%i half up to %d', (wins, losses, expectedRate) => {
  expect(calculateWinRate({ wins, losses })).toBe(expectedRate);
});

test('calculateWinRate equals half-up rounding in integer arithmetic', () => {
  assertProperty(totalsArbitrary, ({ wins, losses }) => {
    const gameCount = BigInt(wins + losses);
    const expectedTenths = (BigInt(wins) * 2000n + gameCount) / (2n * gameCount);
    expect(calculateWinRate({ wins, losses })).toBe(Number(expectedTenths) / 10);
  });
});

test('compareWinRates sorts the higher rate first', () => {
  expect(compareWinRates({ wins: 3, losses: 1 }, { wins: 10, losses: 10 })).toBeLessThan(0);
});

test('compareWinRates separates two rates that both round to 66.7', () => {
  expect(compareWinRates({ wins: 2, losses: 1 }, { wins: 667, losses: 333 })).toBeGreaterThan(0);
});

test('compareWinRates treats proportional totals as equal', () => {
  assertProperty(totalsArbitrary, fc.integer({ min: 1, max: 100 }), (totals, factor) => {
    const scaledTotals = { wins: totals.wins * factor, losses: totals.losses * factor };
    expect(compareWinRates(totals, scaledTotals)).toBe(0);
  });
});

test('compareWinRates never sorts a lower displayed rate first', () => {
  assertProperty(totalsArbitrary, totalsArbitrary, (...totalsPair) => {
    const [firstRate, secondRate] = totalsPair.sort(compareWinRates).map(calculateWinRate);
    expect(firstRate).toBeGreaterThanOrEqual(secondRate);
  });
});
