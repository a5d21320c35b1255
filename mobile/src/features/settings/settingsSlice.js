import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';
import { queueWrite } from '../../store/queueWrite';

export const DEFAULT_SETTINGS = {
  myTeamId: null,
  language: 'ko',
  themeMode: 'system',
  liveOn: false,
  resultPushOn: false,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsSaved: (state, { payload: settings }) => settings,
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (state, { payload }) => ({ ...state, ...payload.settings }));
  },
  selectors: {
    selectSettings: (state) => state,
    selectMyTeamId: (state) => state.myTeamId,
    selectLanguage: (state) => state.language,
    selectThemeMode: (state) => state.themeMode,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { selectSettings, selectMyTeamId, selectLanguage, selectThemeMode } =
  settingsSlice.selectors;

export const updateSettings = (changes) =>
  queueWrite(async (dispatch, getState, { settingsRepository }) => {
    const settings = { ...selectSettings(getState()), ...changes };
    await settingsRepository.writeSettings(settings);
    dispatch(settingsSlice.actions.settingsSaved(settings));
  });
