import { hasChanged } from '../../store/hasChanged';
import { selectLanguage, selectThemeMode } from './settingsSlice';

export const applyDisplaySettings =
  () =>
  (dispatch, getState, { appearance, i18n }) => {
    i18n.changeLanguage(selectLanguage(getState()));
    appearance.setColorScheme(selectThemeMode(getState()));
  };

export const startSettingsListeners = (startListening) => {
  for (const selector of [selectLanguage, selectThemeMode]) {
    startListening({
      predicate: hasChanged(selector),
      effect: (action, { dispatch }) => dispatch(applyDisplaySettings()),
    });
  }
};
