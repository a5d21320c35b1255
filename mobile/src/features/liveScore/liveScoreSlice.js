import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';
import { appOpened, storedStateLoaded } from '../../store/lifecycleSlice';
import { signedOut } from '../auth/authSlice';

/** Android started the foreground service, possibly in a process without a screen. */
export const serviceStarted = createAction('liveScore/serviceStarted');

const liveScoreSlice = createSlice({
  name: 'liveScore',
  initialState: {
    now: 0,
    // False in a process that runs only a short background task.
    canHoldSocket: false,
    // The games that the user removed from the lock screen.
    stoppedFixtureIds: [],
    // The last confirmed `userId`, `pushToken` and `fixtureId`. A missing field is unknown.
    gateway: {},
    // The last confirmed `scoreJson` and `triggerJson`. A missing field is unknown.
    lockScreen: {},
  },
  reducers: {
    timeChanged: (state, { payload: now }) => {
      state.now = now;
    },
    stoppedFixturesSaved: (state, { payload: fixtureIds }) => {
      state.stoppedFixtureIds = fixtureIds;
    },
    gatewayUserChanged: (state, { payload: userId }) => {
      state.gateway = { userId };
    },
    gatewayUpdated: (state, { payload: changes }) => {
      Object.assign(state.gateway, changes);
    },
    lockScreenUpdated: (state, { payload: changes }) => {
      Object.assign(state.lockScreen, changes);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(storedStateLoaded, (state, { payload }) => {
        state.stoppedFixtureIds = payload.stoppedFixtureIds ?? [];
      })
      .addCase(signedOut, (state) => {
        state.gateway = {};
      })
      .addMatcher(isAnyOf(appOpened, serviceStarted), (state) => {
        state.canHoldSocket = true;
        // The tip-off trigger and the system settings change the lock screen without the app.
        state.lockScreen = {};
      });
  },
  selectors: {
    selectNow: (state) => state.now,
    selectCanHoldSocket: (state) => state.canHoldSocket,
    selectStoppedFixtureIds: (state) => state.stoppedFixtureIds,
    selectGatewayState: (state) => state.gateway,
    selectLockScreenState: (state) => state.lockScreen,
  },
});

export const liveScoreReducer = liveScoreSlice.reducer;
export const {
  timeChanged,
  stoppedFixturesSaved,
  gatewayUserChanged,
  gatewayUpdated,
  lockScreenUpdated,
} = liveScoreSlice.actions;
export const {
  selectNow,
  selectCanHoldSocket,
  selectStoppedFixtureIds,
  selectGatewayState,
  selectLockScreenState,
} = liveScoreSlice.selectors;
