import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { attendanceReducer } from '../features/attendance/attendanceSlice';
import { startFixtureListeners } from '../features/fixture/fixtureListeners';
import { fixtureReducer } from '../features/fixture/fixtureSlice';
import { startSettingsListeners } from '../features/settings/settingsListeners';
import { DEFAULT_SETTINGS, settingsReducer } from '../features/settings/settingsSlice';
import { lifecycleReducer } from './lifecycleSlice';

const REDUCERS = {
  attendance: attendanceReducer,
  fixture: fixtureReducer,
  lifecycle: lifecycleReducer,
  settings: settingsReducer,
};

/** Thunks and listeners receive `dependencies` as their extra argument. */
export const createStore = (dependencies) => {
  const { middleware, startListening } = createListenerMiddleware({ extra: dependencies });

  const store = configureStore({
    reducer: REDUCERS,
    preloadedState: { settings: { ...DEFAULT_SETTINGS, language: dependencies.i18n.language } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every record and fixture on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });

  const startListeners = () => {
    startSettingsListeners(startListening);
    startFixtureListeners(startListening);
  };

  return { store, startListeners };
};
