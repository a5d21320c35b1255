import {
  addNotifeeListener,
  ANDROID_NOTIFICATION_DEFAULTS,
  AndroidImportance,
  EventType,
  hasPermission,
  isAuthorized,
  notifee,
} from './notifeeClient';

const RESULT_CHANNEL = { id: 'results', importance: AndroidImportance.HIGH, sound: 'default' };

const showResult = async ({ fixtureId, channelName, title, body }) => {
  await notifee.createChannel({ ...RESULT_CHANNEL, name: channelName });
  await notifee.displayNotification({
    id: `result:${fixtureId}`,
    title,
    body,
    data: { resultFixtureId: fixtureId },
    android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId: RESULT_CHANNEL.id },
    ios: { sound: 'default' },
  });
};

export const createNotifications = () => {
  // A press that starts the app can arrive both as an event and as the initial notification.
  const pressedFixtureIds = new Set();
  let pressListener = null;
  let pendingFixtureId = null;

  const deliverPendingPress = () => {
    if (pressListener && pendingFixtureId) {
      pressListener(pendingFixtureId);
      pendingFixtureId = null;
    }
  };

  const handlePress = (press) => {
    const fixtureId = press?.notification.data?.resultFixtureId;
    if (fixtureId && !pressedFixtureIds.has(fixtureId)) {
      pressedFixtureIds.add(fixtureId);
      pendingFixtureId = fixtureId;
      deliverPendingPress();
    }
  };

  addNotifeeListener(({ type, detail }) => {
    if (type === EventType.PRESS) {
      handlePress(detail);
    }
  });

  return {
    hasPermission,

    /** Shows the system prompt if the OS still allows one. Resolves to whether it is granted. */
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),

    showResult,

    /** Calls the one `listener(fixtureId)` for each pressed result, also one pressed earlier. */
    subscribe: (listener) => {
      pressListener = listener;
      deliverPendingPress();
      notifee.getInitialNotification().then(handlePress);
      return () => {
        pressListener = null;
      };
    },
  };
};
