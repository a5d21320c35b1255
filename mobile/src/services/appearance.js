import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `themeMode` ('system', 'light' or 'dark') to native pickers, dialogs and bars. */
  setColorScheme: (themeMode) =>
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
};
