import { createContext, useContext, useMemo } from 'react';

export const ThemeContext = createContext(null);

/** Returns `{ colors, isDark }`. */
export const useTheme = () => useContext(ThemeContext);

export const useThemedStyles = (createStyles) => {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};
