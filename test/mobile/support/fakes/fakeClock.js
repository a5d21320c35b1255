export const createFakeClock = (initialDateTime) => {
  let now = Date.parse(initialDateTime);
  let tickTask;
  return {
    getNow: () => now,
    registerTask: (task) => {
      tickTask = task;
    },

    runTask: () => tickTask(),
    setNow: (dateTime) => {
      now = Date.parse(dateTime);
    },
  };
};
