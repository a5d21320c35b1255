import { HOUR_MS } from '@buzzerlog/common/kstDate';
import { AppState } from 'react-native';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  addNotifeeListener,
  AlarmType,
  ANDROID_NOTIFICATION_DEFAULTS,
  AndroidForegroundServiceType,
  AndroidNotificationSetting,
  EventType,
  hasPermission,
  notifee,
  TriggerType,
} from '../notifeeClient';
import {
  cancelScheduledReminder,
  createLiveChannel,
  dismissReminder,
  LIVE_CHANNEL_ID,
  scheduleReminder,
} from './tipoffReminder';

// notifee updates a foreground service only through the id that started it.
const NOTIFICATION_ID = 'liveScore';
// Android 15 allows a dataSync service six hours a day.
const MAX_RUN_DURATION_MS = 3 * HOUR_MS;
// From Android 14 the user can also swipe an ongoing notification away.
const STOP_EVENT_TYPES = [EventType.ACTION_PRESS, EventType.DISMISSED];

const buildServiceNotification = ({ fixtureId, notification }, isStale) => ({
  id: NOTIFICATION_ID,
  title: notification.title,
  body: isStale ? notification.staleBody : notification.body,
  data: { fixtureId },
  android: {
    ...ANDROID_NOTIFICATION_DEFAULTS,
    channelId: LIVE_CHANNEL_ID,
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    autoCancel: false,
    colorized: true,
    ongoing: true,
    onlyAlertOnce: true,
    actions: [{ title: notification.stopLabel, pressAction: { id: 'stop' } }],
  },
});

const getAutoStartStatus = async () => {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'denied' : 'granted';
};

/** An exact alarm is what allows a foreground service to start from the background. */
const scheduleService = async (content) => {
  await createLiveChannel(content.notification.channelName);
  await notifee.createTriggerNotification(buildServiceNotification(content, false), {
    type: TriggerType.TIMESTAMP,
    timestamp: content.tipoffAt,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
};

const scheduleStart = async (content) => {
  await notifee.cancelTriggerNotification(NOTIFICATION_ID);
  await cancelScheduledReminder();
  const canStartService = (await getAutoStartStatus()) === 'granted';
  if (content && content.tipoffAt > Date.now()) {
    await (canStartService ? scheduleService(content) : scheduleReminder(content));
  }
};

/** The lock-screen score as a foreground service. docs/game-day.md describes the methods. */
export const createLockScreen = () => {
  // Calls run in order, so an update in progress cannot restart a service that was just stopped.
  const { runTask } = createTaskQueue();
  let finishRun = null;
  let staleTimer;

  const showScore = async (content) => {
    if (!finishRun && AppState.currentState !== 'active') {
      return false;
    }
    const staleDelayMs = content.staleAt - Date.now();
    clearTimeout(staleTimer);
    await createLiveChannel(content.notification.channelName);
    await notifee.displayNotification(buildServiceNotification(content, staleDelayMs <= 0));
    await dismissReminder();
    if (staleDelayMs > 0) {
      staleTimer = setTimeout(() => runTask(() => showScore(content)), staleDelayMs);
    }
    return true;
  };

  const hideScore = async () => {
    clearTimeout(staleTimer);
    finishRun?.();
    finishRun = null;
    await notifee.stopForegroundService();
  };

  const registerTasks = ({ onStart, onStop }) => {
    const stopRun = () => Promise.all([runTask(hideScore), onStop()]);

    // The service, and with it JavaScript's timers, runs until this promise resolves.
    notifee.registerForegroundService(
      ({ data }) =>
        new Promise((resolve) => {
          const runTimer = setTimeout(stopRun, MAX_RUN_DURATION_MS);
          finishRun = () => {
            clearTimeout(runTimer);
            resolve();
          };
          onStart(data.fixtureId);
        }),
    );

    addNotifeeListener(async ({ type, detail }) => {
      if (STOP_EVENT_TYPES.includes(type) && detail.notification.id === NOTIFICATION_ID) {
        await stopRun();
      }
    });
  };

  return {
    isAllowed: async () =>
      (await hasPermission()) && !(await notifee.isChannelBlocked(LIVE_CHANNEL_ID)),
    showScore: (content) => runTask(() => showScore(content)),
    hideScore: () => runTask(hideScore),
    scheduleStart: (content) => runTask(() => scheduleStart(content)),
    getAutoStartStatus,
    openAutoStartSettings: () => notifee.openAlarmPermissionSettings(),
    registerTasks,
  };
};
