/**
 * Calls `runTask` when `app` starts to listen, and again `intervalMs` after each call ends. A
 * failure is logged. Closing `app` waits for the call in progress.
 */
export const schedulePeriodicTask = (app, { name, intervalMs, runTask }) => {
  let currentRun;
  let timer;

  const startRun = () => {
    currentRun = runTask()
      .catch((error) => app.log.error({ err: error }, `${name} failed`))
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  };

  app.server.once('listening', startRun);
  app.addHook('onClose', async () => {
    await currentRun;
    clearTimeout(timer);
  });
};
