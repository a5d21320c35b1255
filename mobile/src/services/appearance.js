import { Appearance } from 'react-native';
import { appState } from './appState';

export const createAppearance = () => {
  let colorScheme = 'unspecified';

  // iOS applies the scheme only to the windows of connected scenes. A background launch has none.
  appState.subscribe((isActive) => {
    if (isActive) {
      Appearance.setColorScheme(colorScheme);
    }
  });

  return {
    /** Applies `themeMode` ('system', 'light' or 'dark') to native pickers, dialogs and bars. */
    setColorScheme: (themeMode) => {
      colorScheme = themeMode === 'system' ? 'unspecified' : themeMode;
      Appearance.setColorScheme(colorScheme);
    },
  };
};
