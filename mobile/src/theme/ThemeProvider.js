import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectThemeMode } from '../features/settings/settingsSlice';
import { createPaperTheme } from './libraryThemes';
import { darkColors, lightColors } from './theme';
import { ThemeContext } from './ThemeContext';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const ThemeProvider = ({ children }) => {
  const themeMode = useSelector(selectThemeMode);
  const systemColorScheme = useColorScheme();
  const colorScheme = themeMode === 'system' ? systemColorScheme : themeMode;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
};

export default ThemeProvider;
