import { screen } from '@testing-library/react-native';
import { saveAttendance } from '../../mobile/src/features/attendance/attendanceThunks';
import { createDevice } from './support/createDevice';
import { launchApp } from './support/renderApp';
import { startRuntime } from './support/startRuntime';
import {
  attachTeams,
  buildAttendanceDetails,
  buildAttendanceHistory,
  buildFixture,
} from './support/testData';
import { openTab } from './support/userActions';

describe.each([200, 2000])('with %i tickets', (ticketCount) => {
  const attendances = buildAttendanceHistory(
    Array(ticketCount).fill({ companionIds: ['Mina'] }),
    '2020-01-01',
  );

  test('saving a ticket with one new tag writes two keys', async () => {
    const device = await createDevice({ attendances });
    const store = await startRuntime(device);
    const details = buildAttendanceDetails({ companionNames: ['Mina', 'Sora'] });

    await store.dispatch(saveAttendance(attachTeams(buildFixture()), details));

    const { calls } = device.services.database.setMany.mock;
    expect(calls.flatMap(([textsByKey]) => Object.keys(textsByKey))).toHaveLength(2);
  });

  test('Records mounts ten rows', async () => {
    await launchApp({ attendances });

    await openTab('Records');

    expect(screen.getAllByRole('button', { name: /^\w{3}, \w{3} \d+, \d{4}/ })).toHaveLength(10);
  });
});
