/**
 * Passes events to `handleEvent` in order. An event also waits for the tasks that `holdDuring`
 * received before it, so that a socket which is reading its stored state does not miss it.
 */
export const createEventQueue = ({ handleEvent, logger }) => {
  let tail = Promise.resolve();

  return {
    pushEvent: (payload) => {
      tail = tail
        .then(() => handleEvent(JSON.parse(payload)))
        .catch((error) => logger.error({ err: error }, 'live event failed'));
    },

    holdDuring: (taskPromise) => {
      tail = Promise.allSettled([tail, taskPromise]).then(() => undefined);
      return taskPromise;
    },
  };
};
