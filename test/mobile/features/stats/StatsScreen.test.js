import { fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-svg';
import { pressButton, pressControl } from '../../support/userActions';
import { launchStats } from './support/launchStats';
import { buildResultHistory } from './support/statsTestData';

const TWO_SEASONS = [
  ...buildResultHistory('L', { firstDate: '2025-11-01' }),
  ...buildResultHistory('WWL'),
];

test('with two games, Stats asks for three', async () => {
  await launchStats(buildResultHistory('WW'));

  expect(screen.getByText('Log 3 games to see lucky charms.')).toBeVisible();
});

test('the empty state opens bulk entry', async () => {
  await launchStats([]);

  await pressButton('Add several games');

  expect(await screen.findByRole('heading', { name: 'Add several games' })).toBeVisible();
});

test('with three games and no charm, Stats says that nothing stands out', async () => {
  await launchStats(buildResultHistory('WWL'));

  expect(screen.getByText('Nothing stands out yet')).toBeVisible();
});

test('the season breakdown lists each season, newest first', async () => {
  await launchStats(TWO_SEASONS);

  const rows = screen.getAllByLabelText(/^\d{4}-\d{2}, /);

  expect(rows.map((row) => row.props['aria-label'])).toEqual([
    '2026-27, 2–1, 66.7%',
    '2025-26, 0–1, 0.0%',
  ]);
});

test('Stats opens on all seasons', async () => {
  await launchStats(TWO_SEASONS);

  expect(screen.getByLabelText('Win rate 50.0%')).toBeVisible();
});

test('a season chip limits the win rate to that season', async () => {
  await launchStats(TWO_SEASONS);

  await pressControl('radio', '2026-27');

  expect(screen.getByLabelText('Win rate 66.7%')).toBeVisible();
});

test("a season's charms are measured against that season's win rate", async () => {
  await launchStats([
    ...buildResultHistory('LLL', { firstDate: '2025-11-01' }),
    ...buildResultHistory('WWW', { foodIds: ['beer'] }),
  ]);
  expect(screen.getByLabelText('Lucky food: beer, 3–0')).toBeVisible();

  await pressControl('radio', '2026-27');

  expect(screen.getByText('Nothing stands out yet')).toBeVisible();
});

test('deleting the last record of the selected season returns to all seasons', async () => {
  await launchStats([
    ...buildResultHistory('W', { firstDate: '2025-11-01' }),
    ...buildResultHistory('L'),
  ]);
  await pressControl('radio', '2025-26');
  await pressButton(/My form/);
  await pressButton(/^Sat, Nov 1, 2025/);

  await pressButton('Delete');
  await pressButton('Delete ticket');
  await screen.findByText('No results yet');
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'All seasons' })).toBeChecked();
});

test('the trend chart draws one point for each game', async () => {
  await launchStats(TWO_SEASONS);

  fireEvent(screen.getByLabelText('Win rate trend, from 0.0% to 50.0%'), 'layout', {
    nativeEvent: { layout: { width: 308 } },
  });

  const points = screen.UNSAFE_getByType(Polyline).props.points.split(' ');
  expect(points.map(parseFloat)).toEqual([4, 104, 204, 304]);
});

test('one game has no trend chart', async () => {
  await launchStats(buildResultHistory('W'));

  expect(screen.queryByLabelText(/^Win rate trend/)).toBeNull();
});
