import {
  addDays,
  countDaysBetween,
  getKstDayStart,
  isValidDate,
  toKstDate,
  toKstDateTime,
  toKstTime,
} from '@buzzerlog/common/kstDate';
import fc from 'fast-check';
import { assertProperty } from './support/assertProperty';

const timestampArbitrary = fc.integer({ min: Date.UTC(2011, 0), max: Date.UTC(2100, 0) });
const dateArbitrary = timestampArbitrary.map(toKstDate);

test('toKstDateTime writes the +09:00 offset', () => {
  expect(toKstDateTime(Date.parse('2025-10-18T05:00:00Z'))).toBe('2025-10-18T14:00:00+09:00');
});

test.each([
  ['2026-12-31T14:59:59.999Z', '2026-12-31'],
  ['2026-12-31T15:00:00.000Z', '2027-01-01'],
])('toKstDate of %s is %s', (dateTime, expectedDate) => {
  expect(toKstDate(Date.parse(dateTime))).toBe(expectedDate);
});

test('toKstDate agrees with the Asia/Seoul time zone', () => {
  // The Swedish locale writes dates as YYYY-MM-DD.
  const seoulFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Seoul' });
  assertProperty(timestampArbitrary, (timestamp) => {
    expect(toKstDate(timestamp)).toBe(seoulFormat.format(timestamp));
  });
});

test('toKstTime writes the first hour of the day as 00', () => {
  expect(toKstTime(Date.parse('2023-12-31T15:07:00Z'))).toBe('00:07');
});

test('getKstDayStart is 15:00 UTC on the previous day', () => {
  expect(getKstDayStart('2027-01-01')).toBe(Date.parse('2026-12-31T15:00:00Z'));
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2024-03-01', -1, '2024-02-29'],
])('addDays of %s and %i is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('countDaysBetween ignores a daylight saving change of the device', () => {
  expect(countDaysBetween('2026-10-31', '2026-11-02')).toBe(2);
});

test('countDaysBetween is the inverse of addDays', () => {
  assertProperty(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
    expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
  });
});

test('isValidDate accepts a leap day', () => {
  expect(isValidDate('2024-02-29')).toBe(true);
});

test('isValidDate accepts every result of toKstDate', () => {
  assertProperty(dateArbitrary, (date) => {
    expect(isValidDate(date)).toBe(true);
  });
});

test.each([
  '2027-02-29',
  '2027-13-01',
  '2027-1-1',
  '20270101',
  '2027-01-01T00:00',
  '',
  20270101,
  null,
])('isValidDate rejects %p', (date) => {
  expect(isValidDate(date)).toBe(false);
});
