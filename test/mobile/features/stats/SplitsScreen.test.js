import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/userActions';
import { launchStats } from './support/launchStats';
import { buildResultHistory } from './support/statsTestData';

test('the four splits cover only the selected season', async () => {
  await launchStats([
    ...buildResultHistory('L', { firstDate: '2025-11-01' }),
    ...buildResultHistory('W'),
  ]);
  await pressControl('radio', '2026-27');

  await pressButton(/Splits/);

  expect(screen.getAllByLabelText(/%$/).map((row) => row.props['aria-label'])).toEqual([
    'Home, 1–0, 100.0%',
    'Seoul Samsung, 1–0, 100.0%',
    'Anyang Jung Kwan Jang Arena, 1–0, 100.0%',
    'Sunday, 1–0, 100.0%',
  ]);
});

test('without a result, Splits shows the empty state', async () => {
  await launchStats([]);

  await pressButton(/Splits/);

  expect(screen.getByText('No results yet')).toBeVisible();
});
