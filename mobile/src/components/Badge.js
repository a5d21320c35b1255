import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

const TONES = {
  accent: { background: 'accent', content: 'onAccent' },
  tint: { background: 'accentTint', content: 'accentText' },
  neutral: { background: 'neutral', content: 'text' },
};

const Badge = ({ label, icon, tone = 'tint' }) => {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <AppText variant="label" color={content}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

export default Badge;
