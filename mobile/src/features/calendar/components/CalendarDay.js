import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useLocalization } from '../../../i18n/useLocalization';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { formatTipoffTime } from '../../../utils/format';
import { getAttendanceResult } from '../../attendance/attendanceModel';
import TeamCrest from '../../fixture/components/TeamCrest';

/** `entry` is from `selectCalendarEntries`, and undefined on a day without a game. */
const CalendarDay = ({ date, today, entry }) => {
  const { t, formatDate, getLocalizedField } = useLocalization();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const result = entry?.attendance && getAttendanceResult(entry.attendance);
  const color = result === 'win' ? 'onAccent' : 'text';
  const cellStyle = [
    styles.cell,
    result && styles.logged,
    result === 'win' && styles.win,
    date === today && styles.today,
  ];
  const dayNumber = (
    <AppText variant="captionBold" color={entry ? color : 'textSecondary'}>
      {Number(date.slice(8))}
    </AppText>
  );

  if (!entry) {
    return <View style={cellStyle}>{dayNumber}</View>;
  }

  const { fixture, opponent, attendance } = entry;
  const isUndecided = attendance ? result === 'pending' : date >= today;
  const captionKey = attendance ? `attendance.result.${result}` : 'calendar.log';
  const caption = isUndecided ? formatTipoffTime(fixture) : t(captionKey);

  const handlePress = () => {
    if (attendance) {
      navigation.navigate('TicketDetail', { attendanceId: attendance.id });
    } else {
      navigation.navigate('AttendanceForm', { fixtureId: fixture.id });
    }
  };

  return (
    <Touchable
      aria-label={`${formatDate(date, 'short')}, ${getLocalizedField(opponent, 'shortName')}, ${caption}`}
      onPress={handlePress}
      style={cellStyle}
    >
      {dayNumber}
      <TeamCrest team={opponent} size={28} />
      <AppText
        variant="label"
        color={result ? color : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {caption}
      </AppText>
    </Touchable>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      minHeight: 76,
      alignItems: 'center',
      gap: 1,
      paddingVertical: spacing.xs,
      borderRadius: radii.button,
      borderWidth: 1.5,
      borderColor: colors.background,
    },
    logged: { backgroundColor: colors.neutral },
    win: { backgroundColor: colors.accent },
    today: { borderColor: colors.text },
  });

export default CalendarDay;
