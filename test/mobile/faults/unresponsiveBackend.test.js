import { EventEmitter, once } from 'node:events';
import { render, screen } from '@testing-library/react-native';
import App from '../../../mobile/App';
import { createApiClient } from '../../../mobile/src/api/apiClient';
import { createRuntime } from '../../../mobile/src/createRuntime';
import { saveAttendance } from '../../../mobile/src/features/attendance/attendanceThunks';
import { saveNickname } from '../../../mobile/src/features/ranking/profileThunks';
import { appOpened } from '../../../mobile/src/store/lifecycleSlice';
import { buildAttendances, createSignedInDevice } from '../support/accountTestData';
import { startRuntime } from '../support/startRuntime';
import { redirectDevice, startHttpServer } from '../support/startServer';
import { attachTeams, buildAttendanceDetails, buildFixture } from '../support/testData';

let requestEvents;
let timedOutPaths;
let device;

beforeEach(async () => {
  const paths = [];
  timedOutPaths = paths;
  requestEvents = new EventEmitter();
  const backend = await startHttpServer((request, response) => {
    response.on('close', () => paths.push(request.url));
    requestEvents.emit(request.url);
  });
  device = redirectDevice(
    await createSignedInDevice({ attendances: buildAttendances(3, 1) }),
    backend,
  );
});

afterEach(() => jest.useRealTimers());

test('start-up shows the win rate before any request ends', async () => {
  render(<App runtime={createRuntime(device.services)} />);

  await screen.findByText('75.0%');

  expect(timedOutPaths).toEqual([]);
});

test('a ticket is saved before any request ends', async () => {
  const store = await startRuntime(device);
  store.dispatch(appOpened());
  await Promise.all([once(requestEvents, '/profile'), store.dispatch(saveNickname('Bora'))]);

  await store.dispatch(saveAttendance(attachTeams(buildFixture()), buildAttendanceDetails()));

  expect(timedOutPaths).toEqual([]);
});

test.each([
  [7999, []],
  [8000, ['NETWORK_ERROR']],
])('after %i ms without a response, the errors are %j', async (elapsedMs, expectedCodes) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const errorCodes = [];
  createApiClient(device.services)
    .getTeams()
    .catch((error) => errorCodes.push(error.code));
  await once(requestEvents, '/teams');

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(errorCodes).toEqual(expectedCodes);
});
