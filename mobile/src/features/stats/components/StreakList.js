import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ListGroup from '../../../components/ListGroup';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import RecentResults from './RecentResults';

/** Shows the `findStreaks` result `streaks` under the latest results of `attendances`. */
const StreakList = ({ attendances, streaks }) => {
  const { t, formatDate } = useLocalization();

  // Not an i18next plural: Korean has no `_one` form, but words a single game differently.
  const formatLength = ({ result, attendances: { length: gameCount } }) =>
    gameCount === 1
      ? t(`stats.singleResult.${result}`)
      : t(`stats.streakLength.${result}`, { gameCount });

  const formatDateRange = (streak) => {
    const firstDate = formatDate(streak.attendances.at(-1).fixture.date, 'medium');
    const lastDate = formatDate(streak.attendances[0].fixture.date, 'medium');
    return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
  };

  const renderRow = ([name, streak]) => {
    const label = t(`stats.streak.${name}`);
    const lengthText = streak ? formatLength(streak) : '—';
    const dateRange = streak && formatDateRange(streak);
    return (
      <View
        key={name}
        accessible
        aria-label={[label, lengthText, dateRange].filter(Boolean).join(', ')}
        style={styles.row}
      >
        <View style={styles.headline}>
          <AppText variant="bodyBold" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="heading" color={streak?.result === 'win' ? 'accentText' : 'text'}>
            {lengthText}
          </AppText>
        </View>
        {dateRange && (
          <AppText variant="caption" color="textSecondary">
            {dateRange}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <ListGroup>
      <RecentResults attendances={attendances} />
      {Object.entries(streaks).map(renderRow)}
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});

export default StreakList;
