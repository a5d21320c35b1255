/**
 * Calls `runTask(signal)` when `app` starts to listen, and again `intervalMs` after each call ends.
 * A failure is logged. Closing `app` aborts `signal` and waits for the call in progress.
 */
export const schedulePeriodicTask = (app, { name, intervalMs, runTask }) => {
  const abortController = new AbortController();
  let currentRun;
  let timer;

  const startRun = () => {
    currentRun = runTask(abortController.signal)
      .catch((error) => {
        if (!abortController.signal.aborted) {
          app.log.error({ err: error }, `${name} failed`);
        }
      })
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  };

  app.addHook('onListen', async () => startRun());
  app.addHook('onClose', async () => {
    abortController.abort();
    await currentRun;
    clearTimeout(timer);
  });
};
