/** Lets concurrent callers with the same `key` share one run of `task`. */
export const createSingleFlight = () => {
  const promisesByKey = new Map();
  return {
    runTask: (key, task) => {
      if (!promisesByKey.has(key)) {
        promisesByKey.set(
          key,
          task().finally(() => promisesByKey.delete(key)),
        );
      }
      return promisesByKey.get(key);
    },

    /** Resolves when the run in progress for `key`, if any, has succeeded or failed. */
    waitForTask: (key) => Promise.allSettled([promisesByKey.get(key)]),
  };
};
