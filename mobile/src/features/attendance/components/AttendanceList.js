import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import AttendanceRow from './AttendanceRow';

const getMonth = (attendance) => attendance?.fixture.date.slice(0, 7);

/** A virtualized list of records, with a heading where the month changes. */
const AttendanceList = ({ attendances, header, emptyState }) => {
  const { t, formatDate } = useLocalization();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();

  const renderItem = ({ item, index }) => (
    <View style={styles.item}>
      {getMonth(item) !== getMonth(attendances[index - 1]) && (
        <AppText role="heading" variant="captionBold" color="textSecondary" style={styles.month}>
          {formatDate(item.fixture.date, 'month')}
        </AppText>
      )}
      <AttendanceRow attendance={item} />
    </View>
  );

  return (
    <FlatList
      aria-label={t('records.list')}
      data={attendances}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  item: { marginBottom: spacing.sm },
  month: { marginVertical: spacing.sm, marginLeft: spacing.xs },
});

export default AttendanceList;
