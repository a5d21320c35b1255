const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';

const NATIVE_RESULTS = {
  addListener: undefined,
  cancelAllNotificationsWithIds: undefined,
  cancelDisplayedNotification: undefined,
  cancelTriggerNotification: undefined,
  createChannel: undefined,
  createTriggerNotification: undefined,
  displayNotification: undefined,
  getInitialNotification: null,
  getNotificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
  isChannelBlocked: false,
  removeListeners: undefined,
  requestPermission: { authorizationStatus: 1 },
  stopForegroundService: undefined,
};

/**
 * Calls `createService` in a new module registry in which only notifee's native module is a mock,
 * so notifee's own validators check every payload.
 */
export const loadWithNotifee = (platform, createService) => {
  jest.resetModules();
  const reactNative = require('react-native');
  const { AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform } = reactNative;
  const nativeNotifee = Object.fromEntries(
    Object.entries(NATIVE_RESULTS).map(([name, result]) => [name, jest.fn(async () => result)]),
  );
  const taskProviders = {};
  Platform.OS = platform;
  AppState.currentState = 'active';
  NativeModules.NotifeeApiModule = nativeNotifee;
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, provider) => {
    taskProviders[name] = provider;
  });

  return {
    service: createService(reactNative),
    nativeNotifee,
    enterBackground: () => {
      AppState.currentState = 'background';
    },
    emitForegroundEvent: (event) => DeviceEventEmitter.emit(NOTIFICATION_EVENT, event),
    emitBackgroundEvent: (event) => taskProviders[NOTIFICATION_EVENT]()(event),
    runServiceTask: (notification) => taskProviders[SERVICE_TASK]()({ notification }),
  };
};
