import { emitPanelEvent, subscribeToPanelEvent } from '../panelEvents';

let isGranted = true;

subscribeToPanelEvent('notificationPermissionChanged', (value) => {
  isGranted = value;
  // On a phone the user changes this in the system settings, and then returns to the app.
  document.dispatchEvent(new Event('visibilitychange'));
});

export const fakeNotifications = {
  hasPermission: async () => isGranted,
  requestPermission: async () => isGranted,
  showResult: async (result) => {
    if (isGranted) {
      emitPanelEvent('resultShown', result);
    }
  },
  subscribe: (listener) => subscribeToPanelEvent('resultPressed', listener),
};
