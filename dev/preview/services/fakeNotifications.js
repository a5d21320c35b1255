import { emitPanelEvent, subscribeToPanelEvent } from '../panelEvents';

let isGranted = true;

subscribeToPanelEvent('notificationPermissionChanged', (value) => {
  isGranted = value;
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
