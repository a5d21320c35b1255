import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { startAttendanceListeners } from '../features/attendance/attendanceListeners';
import { attendanceReducer } from '../features/attendance/attendanceSlice';
import { startAuthListeners } from '../features/auth/authListeners';
import { authReducer } from '../features/auth/authSlice';
import { startBackupListeners } from '../features/backup/backupListeners';
import { startFixtureListeners } from '../features/fixture/fixtureListeners';
import { fixtureReducer } from '../features/fixture/fixtureSlice';
import { startInviteListeners } from '../features/invite/inviteListeners';
import { inviteReducer } from '../features/invite/inviteSlice';
import { startLiveScoreListeners } from '../features/liveScore/liveScoreListeners';
import { liveScoreReducer } from '../features/liveScore/liveScoreSlice';
import { startNotificationListeners } from '../features/notification/notificationListeners';
import { notificationReducer } from '../features/notification/notificationSlice';
import { startRankingListeners } from '../features/ranking/rankingListeners';
import { rankingReducer } from '../features/ranking/rankingSlice';
import { startSettingsListeners } from '../features/settings/settingsListeners';
import { DEFAULT_SETTINGS, settingsReducer } from '../features/settings/settingsSlice';
import { startUsageListeners } from '../features/usage/usageListeners';
import { usageReducer } from '../features/usage/usageSlice';
import { startWidgetListeners } from '../features/widget/widgetListeners';
import { widgetReducer } from '../features/widget/widgetSlice';
import { lifecycleReducer } from './lifecycleSlice';

const REDUCERS = {
  attendance: attendanceReducer,
  auth: authReducer,
  fixture: fixtureReducer,
  invite: inviteReducer,
  lifecycle: lifecycleReducer,
  liveScore: liveScoreReducer,
  notification: notificationReducer,
  ranking: rankingReducer,
  settings: settingsReducer,
  widget: widgetReducer,
  usage: usageReducer,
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
    startWidgetListeners(startListening);
    startAuthListeners(startListening);
    startRankingListeners(startListening);
    startInviteListeners(startListening);
    startLiveScoreListeners(startListening);
    startNotificationListeners(startListening);
    startUsageListeners(startListening);
    startAttendanceListeners(startListening);
    startBackupListeners(startListening);
  };

  return { store, startListeners };
};
