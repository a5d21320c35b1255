import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../theme/theme';
import { useTheme, useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', destructive: 'error' };

const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  onPress,
  style,
}) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const color = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyBold" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    primary: { borderColor: colors.accent, backgroundColor: colors.accent },
    disabled: { borderColor: colors.border, backgroundColor: colors.inset },
    label: { flexShrink: 1 },
  });

export default Button;
