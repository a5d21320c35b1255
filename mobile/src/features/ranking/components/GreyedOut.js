import { useMemo } from 'react';
import { ThemeContext, useTheme } from '../../../theme/ThemeContext';

const toGreyColors = (colors) => ({
  ...colors,
  text: colors.textSecondary,
  accent: colors.neutral,
  onAccent: colors.text,
  accentText: colors.textSecondary,
  accentTint: colors.inset,
  accentBorder: colors.border,
});

/** Greys out `children` with a palette, because opacity would take text contrast below 4.5:1. */
const GreyedOut = ({ isActive, children }) => {
  const theme = useTheme();
  const greyTheme = useMemo(() => ({ ...theme, colors: toGreyColors(theme.colors) }), [theme]);
  return <ThemeContext value={isActive ? greyTheme : theme}>{children}</ThemeContext>;
};

export default GreyedOut;
