/** Runs asynchronous tasks one at a time, in call order. A failed task does not stop the next. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return {
    runTask: (task) => {
      lastTask = Promise.allSettled([lastTask]).then(() => task());
      return lastTask;
    },
  };
};
