import { DarkTheme, DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin cannot map MD3DarkTheme, so importing that would bundle all of Paper.
import { configureFonts, DefaultTheme as PaperDefaultTheme } from 'react-native-paper';
import { darkColors, fonts, lightColors } from './theme';

export const createPaperTheme = ({ colors, isDark }) => {
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...PaperDefaultTheme.colors,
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
