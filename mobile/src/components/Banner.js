import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  error: { icon: 'alert-circle-outline', color: 'error' },
  info: { icon: 'information-outline', color: 'accentText' },
};

/** A message that stays on the screen. `children` are its actions. */
const Banner = ({ message, tone = 'error', onDismiss, children }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(tone === 'error' && message);
  return (
    <View style={[styles.banner, tone === 'error' && styles.error]}>
      <Icon name={TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        <AppText role="alert" aria-live="polite" variant="caption">
          {message}
        </AppText>
        {children}
      </View>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    error: { borderColor: colors.error },
    content: { flex: 1, alignItems: 'flex-start', padding: spacing.md },
  });

export default Banner;
