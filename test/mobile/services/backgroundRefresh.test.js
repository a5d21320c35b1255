import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { backgroundRefresh } from '../../../mobile/src/services/backgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));

const task = jest.fn(async () => {});
const projectPlatform = Platform.OS;

const registerTask = (platform, appState) => {
  Platform.OS = platform;
  AppState.currentState = appState;
  return backgroundRefresh.registerTask(task);
};

const runHeadlessTask = (event) => BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

afterEach(() => {
  Platform.OS = projectPlatform;
  jest.clearAllMocks();
});

test('the job runs every 360 minutes, also after the app is closed', async () => {
  await registerTask('android', 'active');

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    minimumFetchInterval: 360,
    enableHeadless: true,
    stopOnTerminate: false,
  });
});

test('a headless Android process schedules the job only once the app opens', async () => {
  const registration = registerTask('android', 'background');
  await runHeadlessTask({ taskId: 'fetch', timeout: false });
  expect(BackgroundFetch.status).not.toHaveBeenCalled();

  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  await registration;

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('an iOS background launch finishes its event after the task', async () => {
  await registerTask('ios', 'background');
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;

  const eventRun = handleEvent('fetch');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await eventRun;

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a failed task still finishes its event', async () => {
  await registerTask('android', 'active');
  task.mockRejectedValueOnce(new Error('disk full'));

  await expect(runHeadlessTask({ taskId: 'fetch', timeout: false })).rejects.toThrow('disk full');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a headless timeout finishes without running the task', async () => {
  await registerTask('android', 'active');

  await runHeadlessTask({ taskId: 'fetch', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('nothing is scheduled while Background App Refresh is off', async () => {
  BackgroundFetch.status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

  await registerTask('ios', 'active');

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});
