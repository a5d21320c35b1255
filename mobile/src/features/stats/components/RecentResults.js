import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { getAttendanceResult } from '../../attendance/attendanceModel';

const RESULT_COUNT = 10;

/** Shows the latest results of `attendances`, which are newest first, from oldest to newest. */
const RecentResults = ({ attendances }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const results = attendances.slice(0, RESULT_COUNT).map(getAttendanceResult).reverse();
  const title = t('stats.recentResults', { count: results.length });
  const resultNames = results.map((result) => t(`attendance.result.${result}`));

  return (
    <View accessible aria-label={`${title}: ${resultNames.join(', ')}`} style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        {title}
      </AppText>
      <View style={styles.results}>
        {results.map((result, index) => (
          <View key={index} style={[styles.result, result === 'win' && styles.win]}>
            <AppText
              variant="label"
              color={result === 'win' ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`stats.resultInitial.${result}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: spacing.sm, padding: spacing.gutter },
    results: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    result: {
      flex: 1,
      maxWidth: 34,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.neutral,
    },
    win: { backgroundColor: colors.accent },
  });

export default RecentResults;
