import { emitPanelEvent, subscribeToPanelEvent } from '../panelEvents';

export const fakeWidget = {
  writeTimeline: async (timeline) => emitPanelEvent('timelineWritten', timeline),
  registerTask: (task) => subscribeToPanelEvent('widgetUpdateRequested', task),
};
