import { formatAdvantage } from '../../../../mobile/src/features/stats/formatAdvantage';
import { createI18n } from '../../../../mobile/src/i18n/createI18n';

test.each([
  [31.25, '+31.3 pts'],
  [-31.25, '−31.3 pts'],
  [0, '0.0 pts'],
  [-0.04, '0.0 pts'],
])('formatAdvantage writes %d as %s', (points, expectedText) => {
  expect(formatAdvantage(points, createI18n('en').t)).toBe(expectedText);
});
