import { createRuntime } from '../../../mobile/src/createRuntime';
import { refreshFixtures } from '../../../mobile/src/features/fixture/fixtureThunks';
import { refreshRanking } from '../../../mobile/src/features/ranking/rankingThunks';
import { reportUsage } from '../../../mobile/src/features/usage/usageThunks';
import { appOpened } from '../../../mobile/src/store/lifecycleSlice';
import { queueWrite } from '../../../mobile/src/store/queueWrite';

/** Loads the device's stored state without rendering, and returns the store. */
export const startRuntime = async ({ services }) => {
  const runtime = createRuntime(services);
  await runtime.loadStoredState();
  return runtime.store;
};

export const waitForWrites = (store) => store.dispatch(queueWrite(() => {}));

/** Opens the app without rendering, waits for the requests and writes, and returns the store. */
export const openRuntime = async (device) => {
  const store = await startRuntime(device);
  store.dispatch(appOpened());
  await Promise.all([
    store.dispatch(refreshFixtures()),
    store.dispatch(refreshRanking()),
    store.dispatch(reportUsage()),
  ]);
  await waitForWrites(store);
  return store;
};
