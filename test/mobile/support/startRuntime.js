import { createRuntime } from '../../../mobile/src/createRuntime';

/** Loads the device's stored state without rendering, and returns the store. */
export const startRuntime = async ({ services }) => {
  const runtime = createRuntime(services);
  await runtime.loadStoredState();
  return runtime.store;
};
