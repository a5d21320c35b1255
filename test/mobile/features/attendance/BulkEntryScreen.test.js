import { addDays } from '@buzzerlog/common/kstDate';
import { fireEvent, screen } from '@testing-library/react-native';
import { readStoredCollection } from '../../support/createDevice';
import { launchApp } from '../../support/renderApp';
import { buildFixture, buildStoredAttendance } from '../../support/testData';
import { pressButton, pressControl } from '../../support/userActions';

const FIXTURES = [
  buildFixture({ date: '2026-11-01' }),
  buildFixture({ date: '2026-11-03', homeTeamId: 'db', awayTeamId: 'jkj' }),
  buildFixture({ date: '2026-11-04', homeTeamId: 'sk', awayTeamId: 'kt' }),
  buildFixture({ date: '2026-11-05', awayTeamId: 'lg' }),
  buildFixture({ date: '2026-11-07', status: 'postponed' }),
  buildFixture({ date: '2027-01-10', status: 'scheduled' }),
];

const launchBulkEntry = async (deviceOptions) => {
  const device = await launchApp({ fixtures: FIXTURES, ...deviceOptions });
  await pressButton('Add game');
  await pressButton('Add several games');
  return device;
};

const readLoggedDates = (device) =>
  readStoredCollection(device, 'attendance').map(({ fixture }) => fixture.date);

test('80 games over three seasons take 85 taps', async () => {
  const buildSeason = (firstDate, length) =>
    Array.from({ length }, (_, index) => buildFixture({ date: addDays(firstDate, index) }));
  const selectEveryGame = async () =>
    (await screen.findAllByText('Samsung')).forEach((row) => fireEvent.press(row));
  const pressSpy = jest.spyOn(fireEvent, 'press');
  const device = await launchBulkEntry({
    fixtures: [
      ...buildSeason('2026-11-01', 26),
      ...buildSeason('2025-11-01', 27),
      ...buildSeason('2024-11-01', 27),
    ],
  });

  await selectEveryGame();
  await pressControl('radio', '2025-26');
  await selectEveryGame();
  await pressControl('radio', '2024-25');
  await selectEveryGame();
  await pressButton('Save 80 games');

  expect(readLoggedDates(device)).toHaveLength(80);
  expect(pressSpy).toHaveBeenCalledTimes(85);
});

test('All home games selects the home games that were played', async () => {
  const device = await launchBulkEntry();

  await pressControl('checkbox', 'All home games');
  await pressButton('Save 2 games');

  expect(readLoggedDates(device)).toEqual(['2026-11-01', '2026-11-05']);
});

test("an away game shows my team's score first", async () => {
  await launchBulkEntry();

  expect(screen.getByRole('checkbox', { name: /Nov 3 · Away/ })).toHaveTextContent(/64:100LOSS/);
});

test('a logged game cannot be selected', async () => {
  await launchBulkEntry({ attendances: [buildStoredAttendance(FIXTURES[0])] });

  expect(screen.getByRole('checkbox', { name: /Nov 1 · Home · Already logged/ })).toBeDisabled();
});

test('a failed write stores no game and keeps the selection', async () => {
  const device = await launchBulkEntry();
  await pressControl('checkbox', 'All home games');
  device.services.database.setMany.mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Save 2 games');

  expect(readLoggedDates(device)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Save 2 games' })).toBeEnabled();
});

test('saving opens Records', async () => {
  await launchBulkEntry();

  await pressControl('checkbox', 'All home games');
  await pressButton('Save 2 games');

  expect(screen.getByRole('tab', { name: 'All 2' })).toBeVisible();
});
