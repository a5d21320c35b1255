import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  minimumFetchInterval: 6 * 60, // minutes
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

const finishTask = (taskId) => BackgroundFetch.finish(taskId);

const waitForForeground = () =>
  new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

export const backgroundRefresh = {
  /** Has the OS run the async `task` at most every 6 hours. Call it once, while the bundle loads. */
  registerTask: async (task) => {
    const runTask = (taskId) => task().finally(() => finishTask(taskId));

    if (Platform.OS === 'android') {
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
      // `configure` schedules the job anew, and the widget loads this bundle every 30 minutes.
      if (AppState.currentState !== 'active') {
        await waitForForeground();
      }
    }
    // `configure` rejects while Background App Refresh is off on iOS.
    if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
      await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask);
    }
  },
};
