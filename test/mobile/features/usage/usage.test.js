import { waitFor } from '@testing-library/react-native';
import { reportUsage } from '../../../../mobile/src/features/usage/usageThunks';
import { appOpened } from '../../../../mobile/src/store/lifecycleSlice';
import {
  buildAttendances,
  CAPTIVE_PORTAL_PAGE,
  createSignedInDevice,
  findRequests,
} from '../../support/accountTestData';
import { createDevice } from '../../support/createDevice';
import { startRuntime } from '../../support/startRuntime';

const listReports = ({ server }) => findRequests(server, 'POST /usage').map(({ body }) => body);

const restartAndReport = async (device, dateTime) => {
  device.services.clock.setNow(dateTime);
  const store = await startRuntime(device);
  await store.dispatch(reportUsage());
};

test('opening the app reports the record count for the KST day', async () => {
  const device = await createDevice({ attendances: buildAttendances(2, 1) });
  const store = await startRuntime(device);

  store.dispatch(appOpened());

  await waitFor(() =>
    expect(listReports(device)).toEqual([
      {
        installId: expect.stringMatching(/^[0-9a-f-]{36}$/),
        attendanceCount: 3,
        day: '2027-01-08',
      },
    ]),
  );
});

test('each KST day is reported once, across restarts', async () => {
  const device = await createDevice();

  await restartAndReport(device, '2027-01-08T00:00:00+09:00');
  await restartAndReport(device, '2027-01-08T23:59:59+09:00');
  await restartAndReport(device, '2027-01-09T00:00:00+09:00');

  expect(listReports(device).map(({ day }) => day)).toEqual(['2027-01-08', '2027-01-09']);
});

test('a report that a captive portal answered is repeated with the same installId', async () => {
  const device = await createDevice();
  device.server.interceptOnce('POST /usage', () => ({ html: CAPTIVE_PORTAL_PAGE }));

  await restartAndReport(device, '2027-01-08T12:00:00+09:00');
  await restartAndReport(device, '2027-01-08T13:00:00+09:00');

  const [firstReport, secondReport] = listReports(device);
  expect(secondReport).toEqual(firstReport);
});

test("a signed-in user's report has no token, nickname or user id", async () => {
  const { server, store, user } = await createSignedInDevice();

  await store.dispatch(reportUsage());

  const requestText = JSON.stringify(findRequests(server, 'POST /usage')[0]);
  expect(
    [user.token, user.userId, user.email, 'Ara'].filter((value) => requestText.includes(value)),
  ).toEqual([]);
});
