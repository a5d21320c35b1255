import { createAction, createSlice } from '@reduxjs/toolkit';

/** The app started, or returned to the foreground. */
export const appOpened = createAction('lifecycle/appOpened');

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {
    loadStatus: 'loading', // 'loading' | 'ready' | 'failed' | 'newerSchema'
    unreadableCount: 0,
    isUnreadableWarningDismissed: false,
    isOnline: true,
    today: null,
  },
  reducers: {
    storedStateRequested: (state) => {
      state.loadStatus = 'loading';
    },
    storedStateLoaded: (state, { payload }) => {
      state.loadStatus = 'ready';
      state.unreadableCount = payload.unreadableKeys.length;
    },
    storedStateFailed: (state, { payload: { isNewerSchema } }) => {
      state.loadStatus = isNewerSchema ? 'newerSchema' : 'failed';
    },
    unreadableWarningDismissed: (state) => {
      state.isUnreadableWarningDismissed = true;
    },
    connectionChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
    dateChanged: (state, { payload: today }) => {
      state.today = today;
    },
  },
  selectors: {
    selectLoadStatus: (state) => state.loadStatus,
    selectHasUnreadableEntries: (state) => state.unreadableCount > 0,
    /** The count to warn about, which is 0 once the warning is dismissed. */
    selectUnreadableCount: (state) =>
      state.isUnreadableWarningDismissed ? 0 : state.unreadableCount,
    selectIsOnline: (state) => state.isOnline,
    selectToday: (state) => state.today,
  },
});

export const lifecycleReducer = lifecycleSlice.reducer;
export const {
  storedStateRequested,
  storedStateLoaded,
  storedStateFailed,
  unreadableWarningDismissed,
  connectionChanged,
  dateChanged,
} = lifecycleSlice.actions;
export const {
  selectLoadStatus,
  selectHasUnreadableEntries,
  selectUnreadableCount,
  selectIsOnline,
  selectToday,
} = lifecycleSlice.selectors;

/** Listener predicate for the moments at which the app synchronizes with the backend. */
export const isOpenOrReconnect = (action, state, previousState) =>
  appOpened.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState));
