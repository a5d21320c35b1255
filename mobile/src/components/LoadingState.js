import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';

const LoadingState = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      aria-label={t('common.loading')}
      size="large"
      color={colors.accentText}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { padding: spacing.xxl },
});

export default LoadingState;
