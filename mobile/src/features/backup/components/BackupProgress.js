import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import LoadingState from '../../../components/LoadingState';
import PercentageBar from '../../../components/PercentageBar';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { spacing } from '../../../theme/theme';

const BackupProgress = ({ step, percent }) => {
  const { t } = useTranslation();
  const label = t(`backup.progress.${step}`);

  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <View style={styles.content}>
        <LoadingState />
        <AppText aria-live="polite" variant="heading" align="center">
          {label}
        </AppText>
        <AppText variant="numberLarge" align="center">
          {percent}%
        </AppText>
        <PercentageBar percentage={percent} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('backup.progress.keepOpen')}
        </AppText>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
});

export default BackupProgress;
