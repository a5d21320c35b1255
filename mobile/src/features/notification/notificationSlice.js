import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';
import { selectIsSignedIn } from '../auth/authSlice';
import { selectSettings } from '../settings/settingsSlice';

const notificationSlice = createSlice({
  name: 'notification',
  initialState: { notifiedFixtureIds: [] },
  reducers: {
    notifiedFixturesSaved: (state, { payload: fixtureIds }) => {
      state.notifiedFixtureIds = fixtureIds;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (state, { payload }) => {
      state.notifiedFixtureIds = payload.notifiedFixtureIds ?? [];
    });
  },
  selectors: { selectNotifiedFixtureIds: (state) => state.notifiedFixtureIds },
});

export const notificationReducer = notificationSlice.reducer;
export const { notifiedFixturesSaved } = notificationSlice.actions;
export const { selectNotifiedFixtureIds } = notificationSlice.selectors;

export const selectIsResultPushOn = (state) =>
  selectIsSignedIn(state) && selectSettings(state).resultPushOn;
