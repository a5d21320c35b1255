import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A 36-high pill inside a 44-high touch target. `role` is `radio`, `checkbox` or `button`. */
const Chip = ({ label, trailingIcon, role = 'radio', isSelected = false, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="captionBold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
    pill: {
      minWidth: sizes.touchTarget,
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.gutter,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    label: { flexShrink: 1 },
  });

export default Chip;
