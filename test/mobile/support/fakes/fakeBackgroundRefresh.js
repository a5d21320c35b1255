export const createFakeBackgroundRefresh = () => {
  let refreshTask;
  return {
    registerTask: async (task) => {
      refreshTask = task;
    },

    runTask: () => refreshTask(),
  };
};
