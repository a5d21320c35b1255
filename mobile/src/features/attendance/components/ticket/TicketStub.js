import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../../i18n/useLocalization';
import { ticketColors } from '../../../../theme/theme';
import { formatTipoffTime } from '../../../../utils/format';
import { getAttendanceResult } from '../../attendanceModel';
import ResultStamp from './ResultStamp';
import { useTicketStyles } from './ticketLayout';
import TicketText from './TicketText';

export const STUB_HEIGHT = 174;

const TicketStub = ({ ticket }) => {
  const { t, formatDate, getLocalizedField } = useLocalization();
  const styles = useTicketStyles(createStyles);
  const { fixture, companionNames, foodNames } = ticket;

  const renderField = (labelKey, value, lineCount) =>
    value !== '' && (
      <View style={styles.field}>
        <TicketText size={11} color="stubLabel" numberOfLines={1} style={styles.label}>
          {t(labelKey)}
        </TicketText>
        <TicketText size={14} color="stubText" numberOfLines={lineCount}>
          {value}
        </TicketText>
      </View>
    );

  return (
    <View style={styles.stub}>
      <View style={styles.fields}>
        {renderField(
          'ticket.date',
          `${formatDate(fixture.date, 'full')} · ${formatTipoffTime(fixture)}`,
          1,
        )}
        {renderField('ticket.arena', getLocalizedField(fixture, 'arena'), 1)}
        <View style={styles.tagFields}>
          {renderField('ticket.companions', companionNames.join(', '), 2)}
          {renderField('ticket.foods', foodNames.join(', '), 2)}
        </View>
      </View>
      <ResultStamp result={getAttendanceResult(ticket)} />
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    stub: {
      height: STUB_HEIGHT * unit,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6 * unit,
      paddingLeft: 22 * unit,
      paddingRight: 14 * unit,
      backgroundColor: ticketColors.stub,
    },
    fields: { flex: 1, gap: 11 * unit },
    tagFields: { flexDirection: 'row', gap: 18 * unit },
    field: { flexShrink: 1, minWidth: 64 * unit },
    label: { letterSpacing: unit, textTransform: 'uppercase' },
  });

export default TicketStub;
