import { emitPanelEvent, subscribeToPanelEvent } from '../panelEvents';
import { fakeNotifications } from './fakeNotifications';

export const fakeLockScreen = {
  isAllowed: fakeNotifications.hasPermission,
  showScore: async (content) => {
    emitPanelEvent('scoreChanged', content);
    return true;
  },
  hideScore: async () => emitPanelEvent('scoreChanged', null),
  scheduleStart: async (content) => emitPanelEvent('startScheduled', content),
  getAutoStartStatus: async () => 'granted',
  openAutoStartSettings: async () => {},
  registerTasks: ({ onStop }) => subscribeToPanelEvent('stopPressed', onStop),
};
