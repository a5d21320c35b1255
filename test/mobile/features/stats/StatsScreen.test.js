import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/renderApp';
import { buildAttendanceHistory } from '../../support/testData';
import { openTab } from '../../support/userActions';

const WIN = { result: 'win' };
const LOSS = { result: 'loss' };

const launchStats = async (attendances) => {
  await launchApp({ attendances });
  await openTab('Stats');
};

test('with two games, Stats asks for three', async () => {
  await launchStats(buildAttendanceHistory([WIN, WIN]));

  expect(screen.getByText('Log 3 games to see lucky charms.')).toBeVisible();
});

test('with three games and no charm, Stats says that nothing stands out', async () => {
  await launchStats(buildAttendanceHistory([WIN, WIN, LOSS]));

  expect(screen.getByText('Nothing stands out yet')).toBeVisible();
});

test('the season breakdown lists each season, newest first', async () => {
  await launchStats([
    ...buildAttendanceHistory([LOSS], '2025-11-01'),
    ...buildAttendanceHistory([WIN, WIN, LOSS]),
  ]);

  const rows = screen.getAllByLabelText(/^\d{4}-\d{2}, /);

  expect(rows.map((row) => row.props['aria-label'])).toEqual([
    '2026-27, 2–1, 66.7%',
    '2025-26, 0–1, 0.0%',
  ]);
});
