import { screen } from '@testing-library/react-native';
import { createRuntime } from '../../../mobile/src/createRuntime';
import { selectTotals } from '../../../mobile/src/features/stats/statsSelectors';
import { createDevice } from '../support/createDevice';
import { renderApp } from '../support/renderApp';
import { startRuntime } from '../support/startRuntime';
import { buildAttendanceHistory, buildFixture, buildStoredAttendance } from '../support/testData';
import { pressButton } from '../support/userActions';

const createDeviceWithRecord = () => createDevice({ attendances: [buildStoredAttendance()] });

test('a fresh install stores the schema version', async () => {
  const device = await createDevice({ settings: null });

  await startRuntime(device);

  expect(device.services.database.textsByKey.get('schemaVersion')).toBe('1');
});

test.each(['getAllKeys', 'getMany'])(
  'a failed %s shows an error and writes nothing',
  async (methodName) => {
    const device = await createDeviceWithRecord();
    device.services.database[methodName].mockRejectedValue(new Error('disk error'));

    await renderApp(device);

    expect(screen.getByText("Couldn't open your records")).toBeVisible();
    expect(device.services.database.setMany).not.toHaveBeenCalled();
  },
);

test('Retry after a failed read shows the records', async () => {
  const device = await createDeviceWithRecord();
  device.services.database.getMany.mockRejectedValueOnce(new Error('disk error'));
  await renderApp(device);

  await pressButton('Retry');

  expect(await screen.findByText('100.0%')).toBeVisible();
});

describe.each([
  ['truncated JSON', '{"id":"broken","fixt'],
  ['a missing fixture', '{"id":"broken"}'],
  ['a null value', 'null'],
])('a record with %s', (title, text) => {
  let device;

  beforeEach(async () => {
    device = await createDeviceWithRecord();
    device.services.database.textsByKey.set('attendance:broken', text);
    await renderApp(device);
  });

  test('is reported', () => {
    expect(screen.getByText(/^1 saved item couldn't be read/)).toBeVisible();
  });

  test('is left in place', () => {
    expect(device.services.database.textsByKey.get('attendance:broken')).toBe(text);
  });

  test('does not prevent the others from loading', () => {
    expect(screen.getByText('100.0%')).toBeVisible();
  });
});

test('an unreadable cached season is fetched again without a warning', async () => {
  const device = await createDevice({
    fixtures: [buildFixture({ date: '2027-01-10', status: 'scheduled' })],
  });
  device.services.database.textsByKey.set('schedule:2026-27', '<html>');

  await renderApp(device);

  expect(screen.getByText('D-2')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a newer schema version asks for an update and writes nothing', async () => {
  const device = await createDeviceWithRecord();
  device.services.database.textsByKey.set('schemaVersion', '2');

  await renderApp(device);

  expect(screen.getByText('Update BuzzerLog')).toBeVisible();
  expect(device.services.database.setMany).not.toHaveBeenCalled();
});

test('concurrent callers share one read', async () => {
  const device = await createDeviceWithRecord();
  const runtime = createRuntime(device.services);

  await Promise.all([runtime.loadStoredState(), runtime.loadStoredState()]);

  expect(device.services.database.getAllKeys).toHaveBeenCalledTimes(1);
});

test('1,000 records are read in batches of fewer than 999 keys', async () => {
  const device = await createDevice({
    attendances: buildAttendanceHistory(Array(1000).fill({}), '2020-01-01'),
  });

  const store = await startRuntime(device);

  expect(selectTotals(store.getState()).wins).toBe(1000);
  expect(device.services.database.getMany.mock.calls.map(([keys]) => keys.length)).toEqual([
    900, 102,
  ]);
});
