const TICK_INTERVAL_MS = 20_000;

export const clock = {
  getNow: () => Date.now(),

  /** Runs `task` every 20 seconds, whenever the OS lets JavaScript's timers run. */
  registerTask: (task) => {
    setInterval(task, TICK_INTERVAL_MS);
  },
};
