import { findStreaks } from '../../../../mobile/src/features/stats/streaks';
import { buildResultHistory } from './support/statsTestData';

const findResultStreaks = (results) => findStreaks(buildResultHistory(results).reverse());

const listDates = (streak) => streak.attendances.map(({ fixture }) => fixture.date);

test('the current streak ends with the latest game', () => {
  const { current } = findResultStreaks('WWWLL');

  expect(current.result).toBe('loss');
  expect(listDates(current)).toEqual(['2026-11-05', '2026-11-04']);
});

test('the longest win streak need not be the current one', () => {
  expect(findResultStreaks('LWWWLW').longestWin.attendances).toHaveLength(3);
});

test('the longest losing streak ignores a longer win streak', () => {
  expect(findResultStreaks('LLWWWL').longestLoss.attendances).toHaveLength(2);
});

test('of two equal streaks the most recent is the longest', () => {
  expect(listDates(findResultStreaks('WWLWW').longestWin)).toEqual(['2026-11-05', '2026-11-04']);
});

test('a history without a win has no win streak', () => {
  expect(findResultStreaks('LL').longestWin).toBeUndefined();
});
