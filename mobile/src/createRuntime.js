import { toKstDate } from '@buzzerlog/common/kstDate';
import { createApiClient } from './api/apiClient';
import { applyDisplaySettings } from './features/settings/settingsListeners';
import { createI18n } from './i18n/createI18n';
import { registerBackgroundTasks } from './registerBackgroundTasks';
import { createJournaledDatabase } from './storage/journaledDatabase';
import { createJsonDatabase } from './storage/jsonDatabase';
import { createPhotoRepository } from './storage/photoRepository';
import { readStoredState } from './storage/readStoredState';
import {
  createAccountRepository,
  createAttendanceRepository,
  createFixtureRepository,
  createGameDayRepository,
  createInviteRepository,
  createSettingsRepository,
  createUsageRepository,
} from './storage/repositories';
import { NewerSchemaError } from './storage/schema';
import { createStore } from './store/createStore';
import {
  dateChanged,
  selectLoadStatus,
  storedStateFailed,
  storedStateLoaded,
  storedStateRequested,
} from './store/lifecycleSlice';
import { createSingleFlight } from './utils/singleFlight';
import { createTaskQueue } from './utils/taskQueue';

/** Creates the one store and i18n instance that an entry point shares between all its tasks. */
export const createRuntime = (services) => {
  const i18n = createI18n(services.locale.getLanguage());
  const jsonDatabase = createJsonDatabase(createJournaledDatabase(services.database));
  const singleFlight = createSingleFlight();
  const { store, startListeners } = createStore({
    ...services,
    i18n,
    singleFlight,
    accountQueue: createTaskQueue(),
    gatewayQueue: createTaskQueue(),
    lockScreenQueue: createTaskQueue(),
    writeQueue: createTaskQueue(),
    api: createApiClient({ apiUrl: services.apiUrl }),
    accountRepository: createAccountRepository(jsonDatabase),
    attendanceRepository: createAttendanceRepository(jsonDatabase),
    fixtureRepository: createFixtureRepository(jsonDatabase),
    gameDayRepository: createGameDayRepository(jsonDatabase),
    inviteRepository: createInviteRepository(jsonDatabase),
    photoRepository: createPhotoRepository(services.fileSystem),
    settingsRepository: createSettingsRepository(jsonDatabase),
    usageRepository: createUsageRepository(jsonDatabase),
  });

  const isLoaded = () => selectLoadStatus(store.getState()) === 'ready';

  const hydrateStore = async () => {
    store.dispatch(storedStateRequested());
    store.dispatch(dateChanged(toKstDate(services.clock.getNow())));
    try {
      store.dispatch(storedStateLoaded(await readStoredState(jsonDatabase)));
    } catch (error) {
      store.dispatch(storedStateFailed({ isNewerSchema: error instanceof NewerSchemaError }));
      return;
    }
    store.dispatch(applyDisplaySettings());
    startListeners();
  };

  /** Resolves to whether the stored state is loaded. A call after a failure reads it again. */
  const loadStoredState = async () => {
    if (!isLoaded()) {
      await singleFlight.runTask('loadStoredState', hydrateStore);
    }
    return isLoaded();
  };

  registerBackgroundTasks({ services, store, loadStoredState });
  return { services, store, i18n, loadStoredState };
};
