import { addDays } from '@buzzerlog/common/kstDate';
import { formatSeason, getSeasonOfDate, getSeasonStartDate } from '@buzzerlog/common/season';
import fc from 'fast-check';
import { assertProperty } from './support/assertProperty';

test.each([
  [2026, '2026-27'],
  [2099, '2099-00'],
])('formatSeason of %i is %s', (startYear, expectedSeason) => {
  expect(formatSeason(startYear)).toBe(expectedSeason);
});

test('getSeasonStartDate is August 1 of the first year', () => {
  expect(getSeasonStartDate('2026-27')).toBe('2026-08-01');
});

test.each([
  ['2026-07-31', '2025-26'],
  ['2026-08-01', '2026-27'],
  ['2027-01-01', '2026-27'],
])('getSeasonOfDate of %s is %s', (date, expectedSeason) => {
  expect(getSeasonOfDate(date)).toBe(expectedSeason);
});

test('the 365 days from the start of a season belong to it', () => {
  const seasonArbitrary = fc.integer({ min: 2011, max: 2100 }).map(formatSeason);
  assertProperty(seasonArbitrary, fc.nat(364), (season, dayCount) => {
    expect(getSeasonOfDate(addDays(getSeasonStartDate(season), dayCount))).toBe(season);
  });
});
