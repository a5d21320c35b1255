import { findCurrentEntry } from '../../../../mobile/src/features/widget/widgetTimeline';

export const createFakeWidget = () => {
  let timeline = null;
  let updateTask;
  return {
    writeTimeline: jest.fn(async (newTimeline) => {
      timeline = newTimeline;
    }),
    registerTask: (task) => {
      updateTask = task;
    },

    /** Runs the update that Android requests every 30 minutes. */
    runTask: () => updateTask(),
    getEntryAt: (timestamp) => timeline && findCurrentEntry(timeline, timestamp),
  };
};
