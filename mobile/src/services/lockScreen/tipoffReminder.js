import { HOUR_MS } from '@buzzerlog/common/kstDate';
import {
  ANDROID_NOTIFICATION_DEFAULTS,
  AndroidImportance,
  notifee,
  TriggerType,
} from '../notifeeClient';

export const LIVE_CHANNEL_ID = 'liveScore';

const REMINDER_ID = 'tipoffReminder';
const REMINDER_TIMEOUT_MS = 2 * HOUR_MS;

// Android hides a low-importance notification on the lock screen, so this channel has the default
// importance with no sound or vibration.
export const createLiveChannel = (name) =>
  notifee.createChannel({
    id: LIVE_CHANNEL_ID,
    name,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });

/** Schedules a notification that opens the app, which can then start the lock-screen score. */
export const scheduleReminder = async ({ tipoffAt, notification }) => {
  await createLiveChannel(notification.channelName);
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title: notification.title,
      body: notification.reminderBody,
      android: {
        ...ANDROID_NOTIFICATION_DEFAULTS,
        channelId: LIVE_CHANNEL_ID,
        timeoutAfter: REMINDER_TIMEOUT_MS,
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp: tipoffAt },
  );
};

export const cancelScheduledReminder = () => notifee.cancelTriggerNotification(REMINDER_ID);

export const dismissReminder = () => notifee.cancelDisplayedNotification(REMINDER_ID);
