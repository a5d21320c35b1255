import { getNextMonth, listWeeks } from '../../../../mobile/src/features/calendar/calendarMonth';

test.each([
  ['2026-02', ['2026-02-01', '2026-02-08', '2026-02-15', '2026-02-22']],
  ['2027-01', ['2026-12-27', '2027-01-03', '2027-01-10', '2027-01-17', '2027-01-24', '2027-01-31']],
])('the weeks of %s start on Sundays', (month, expectedSundays) => {
  expect(listWeeks(month).map(([sunday]) => sunday)).toEqual(expectedSundays);
});

test.each([
  ['2026-12', '2027-01'],
  ['2027-02', '2027-03'],
])('the month after %s is %s', (month, expectedMonth) => {
  expect(getNextMonth(month)).toBe(expectedMonth);
});
