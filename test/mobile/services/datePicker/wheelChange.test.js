import { isPossibleWheelChange } from '../../../../mobile/src/services/datePicker/wheelChange';

const DATE_RANGE = { minimumDate: '2011-10-13', maximumDate: '2027-04-11' };

test.each([
  ['the same day of another month', '2027-01-08', '2026-12-08'],
  ['the same day of another year', '2027-01-08', '2024-01-08'],
  ['a day clamped to a shorter month', '2027-01-31', '2027-02-28'],
  ['a leap day clamped to a common year', '2024-02-29', '2025-02-28'],
  ['a date clamped to minimumDate', '2012-01-08', '2011-10-13'],
  ['a date clamped to maximumDate', '2027-04-02', '2027-04-11'],
])('%s can come from the wheels', (_title, previousDate, nextDate) => {
  expect(isPossibleWheelChange({ previousDate, nextDate, ...DATE_RANGE })).toBe(true);
});

test.each([
  ['another day of the same month', '2027-01-08', '2027-01-02'],
  ['another day of another month', '2027-01-08', '2026-12-25'],
  ['the last day of a month that needs no clamping', '2027-01-08', '2026-12-31'],
])('%s is a day tap', (_title, previousDate, nextDate) => {
  expect(isPossibleWheelChange({ previousDate, nextDate, ...DATE_RANGE })).toBe(false);
});
