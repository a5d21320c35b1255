// The only module that imports notifee, so that a fork with the same API replaces it here.
import notifee, { AndroidVisibility, AuthorizationStatus } from '@notifee/react-native';
import { ticketColors } from '../theme/theme';

export {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
} from '@notifee/react-native';
export { notifee };

export const ANDROID_NOTIFICATION_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: ticketColors.accent,
  visibility: AndroidVisibility.PUBLIC,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

export const isAuthorized = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const hasPermission = async () => isAuthorized(await notifee.getNotificationSettings());

const eventListeners = [];

/** Calls `listener({ type, detail })` for foreground and background events, for the process's life. */
export const addNotifeeListener = (listener) => {
  eventListeners.push(listener);
  notifee.onForegroundEvent(listener);
  // notifee keeps only the last background handler.
  notifee.onBackgroundEvent((event) =>
    Promise.all(eventListeners.map((eventListener) => eventListener(event))),
  );
};
