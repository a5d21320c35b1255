import { subscribeToPanelEvent } from '../panelEvents';

export const fakeBackgroundRefresh = {
  registerTask: async (task) => {
    subscribeToPanelEvent('backgroundRefreshRequested', task);
  },
};
