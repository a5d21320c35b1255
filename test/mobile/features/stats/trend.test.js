import { calculateTrend } from '../../../../mobile/src/features/stats/trend';
import { buildResultHistory } from './support/statsTestData';

const calculateResultTrend = (results) => calculateTrend(buildResultHistory(results).reverse());

const LONG_HISTORY = 'W'.repeat(500) + 'L'.repeat(1500);

test('the trend is the cumulative win rate after each game', () => {
  expect(calculateResultTrend('WLWW')).toEqual([100, 50, 66.7, 75]);
});

test('2,000 games give 60 points', () => {
  expect(calculateResultTrend(LONG_HISTORY)).toHaveLength(60);
});

test('a sampled trend ends at the current win rate', () => {
  expect(calculateResultTrend(LONG_HISTORY).at(-1)).toBe(25);
});
