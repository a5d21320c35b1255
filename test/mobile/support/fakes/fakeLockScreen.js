/** `shownContent` and `scheduledContent` hold the current payloads, or null. */
export const createFakeLockScreen = () => {
  let tasks;
  const lockScreen = {
    shownContent: null,
    scheduledContent: null,

    isAllowed: jest.fn(async () => true),
    showScore: jest.fn(async (content) => {
      lockScreen.shownContent = content;
      return true;
    }),
    hideScore: jest.fn(async () => {
      lockScreen.shownContent = null;
    }),
    scheduleStart: jest.fn(async (content) => {
      lockScreen.scheduledContent = content;
    }),
    getAutoStartStatus: jest.fn(async () => 'granted'),
    openAutoStartSettings: jest.fn(async () => {}),
    registerTasks: (newTasks) => {
      tasks = newTasks;
    },

    fireTipoffAlarm: () => {
      lockScreen.shownContent = lockScreen.scheduledContent;
      lockScreen.scheduledContent = null;
      return tasks.onStart(lockScreen.shownContent.fixtureId);
    },
    pressStop: () => {
      lockScreen.shownContent = null;
      return tasks.onStop();
    },
  };
  return lockScreen;
};
