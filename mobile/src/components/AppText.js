import { Text } from 'react-native';
import { typography } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
const AppText = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default AppText;
