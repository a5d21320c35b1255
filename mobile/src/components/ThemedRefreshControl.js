import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

// On Android the scroll view passes itself in as `children`, so every prop must be forwarded.
const ThemedRefreshControl = (refreshControlProps) => {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
};

export default ThemedRefreshControl;
