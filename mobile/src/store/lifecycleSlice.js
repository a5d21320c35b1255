import { createAction, createSlice } from '@reduxjs/toolkit';

/** The app started, or returned to the foreground. */
export const appOpened = createAction('lifecycle/appOpened');

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: {
    loadStatus: 'loading', // 'loading' | 'ready' | 'failed' | 'newerSchema'
    unreadableCount: 0,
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
      state.unreadableCount = 0;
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
    selectUnreadableCount: (state) => state.unreadableCount,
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
export const { selectLoadStatus, selectUnreadableCount, selectIsOnline, selectToday } =
  lifecycleSlice.selectors;

/** Listener predicate for the moments at which the app synchronizes with the backend. */
export const isOpenOrReconnect = (action, state, previousState) =>
  appOpened.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState));
