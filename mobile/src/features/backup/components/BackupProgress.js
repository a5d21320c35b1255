import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { radii, spacing } from '../../../theme/theme';
import { useTheme, useThemedStyles } from '../../../theme/ThemeContext';

const BAR_HEIGHT = 6;

const BackupProgress = ({ step, percent }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const label = t(`backup.progress.${step}`);

  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <View style={styles.content}>
        <AppText aria-live="polite" variant="heading" align="center">
          {label}
        </AppText>
        <AppText variant="numberLarge" align="center">
          {percent}%
        </AppText>
        <View style={styles.barContainer}>
          <ProgressBar
            aria-label={label}
            indeterminate={percent === 0}
            progress={percent / 100}
            color={colors.accent}
            style={styles.bar}
          />
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('backup.progress.keepOpen')}
        </AppText>
      </View>
    </Screen>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    content: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
    barContainer: { height: BAR_HEIGHT },
    bar: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.neutral },
  });

export default BackupProgress;
