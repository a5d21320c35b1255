import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import { useLocalization } from '../../../i18n/useLocalization';
import { selectToday } from '../../../store/lifecycleSlice';
import { spacing } from '../../../theme/theme';
import { getMonth, listWeeks } from '../calendarMonth';
import { selectCalendarEntries } from '../calendarSelectors';
import CalendarDay from './CalendarDay';

const MonthGrid = ({ month }) => {
  const { formatDate } = useLocalization();
  const today = useSelector(selectToday);
  const entriesByDate = useSelector((state) => selectCalendarEntries(state, month));
  const weeks = listWeeks(month);

  const renderDay = (date) => (
    <View key={date} style={styles.column}>
      {getMonth(date) === month && (
        <CalendarDay date={date} today={today} entry={entriesByDate[date]} />
      )}
    </View>
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // Extends into the gutter, so that each day is 44 wide on a 320-wide screen.
  grid: { marginHorizontal: -10 },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.sm },
  column: { flex: 1 },
});

export default MonthGrid;
