import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColors, fonts, lightColors } from './theme';

export const createPaperTheme = ({ colors, isDark }) => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      backdrop: colors.backdrop,
      inverseSurface: inverseColors.inset,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accentText,
    },
  };
};

export const createNavigationTheme = ({ colors, isDark }) => {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
};
