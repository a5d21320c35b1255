import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { useTheme } from '../theme/ThemeContext';

/** A decorative glyph. `color` is a key of the theme's colours. */
const Icon = ({ name, size = 20, color = 'text' }) => {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
