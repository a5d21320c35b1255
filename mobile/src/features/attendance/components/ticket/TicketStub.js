import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../../i18n/useLocalization';
import { formatTipoffTime } from '../../../../utils/format';
import { getAttendanceResult } from '../../attendanceModel';
import ResultStamp from './ResultStamp';
import { isShortText, summarizeNames } from './stubText';
import { STUB_HEIGHT, useTicketStyles } from './ticketLayout';
import TicketText from './TicketText';

// The width in em that two lines of names may take, beside the other list and alone.
const HALF_ROW_NAMES_WIDTH = 13;
const FULL_ROW_NAMES_WIDTH = 29;

const MAX_FULL_SIZE_ARENA_LENGTH = 27;

const TicketStub = ({ ticket }) => {
  const { t, formatDate, getLocalizedField } = useLocalization();
  const styles = useTicketStyles(createStyles);
  const { fixture, seat, companionNames, foodNames } = ticket;
  const arena = getLocalizedField(fixture, 'arena');
  const namesWidth =
    companionNames.length > 0 && foodNames.length > 0 ? HALF_ROW_NAMES_WIDTH : FULL_ROW_NAMES_WIDTH;

  const renderField = (label, value, { size = 14, lineCount = 1, style } = {}) =>
    value !== '' && (
      <View style={style}>
        <TicketText size={11} color="stubLabel" numberOfLines={1} style={styles.label}>
          {label}
        </TicketText>
        <TicketText size={size} color="stubText" numberOfLines={lineCount}>
          {value}
        </TicketText>
      </View>
    );

  const renderUserField = (label, value) =>
    renderField(label, value, {
      size: isShortText(value) ? 14 : 12,
      lineCount: 2,
      style: isShortText(value) ? styles.shortField : styles.longField,
    });

  const renderNames = (label, names) => {
    const { text, hiddenCount } = summarizeNames(names, namesWidth);
    return renderUserField(hiddenCount > 0 ? `${label} +${hiddenCount}` : label, text);
  };

  return (
    <View style={styles.stub}>
      <View style={styles.row}>
        {renderField(
          t('ticket.date'),
          `${formatDate(fixture.date, 'full')} · ${formatTipoffTime(fixture)}`,
        )}
        {renderUserField(t('ticket.seat'), seat)}
      </View>
      <View style={styles.stampRow}>
        <View style={styles.fields}>
          {renderField(t('ticket.arena'), arena, {
            size: arena.length > MAX_FULL_SIZE_ARENA_LENGTH ? 12 : 14,
          })}
          <View style={styles.row}>
            {renderNames(t('ticket.companions'), companionNames)}
            {renderNames(t('ticket.foods'), foodNames)}
          </View>
        </View>
        <View style={seat === '' && styles.raisedStamp}>
          <ResultStamp result={getAttendanceResult(ticket)} />
        </View>
      </View>
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    stub: {
      height: STUB_HEIGHT * unit,
      justifyContent: 'center',
      gap: 11 * unit,
      paddingTop: 8 * unit,
      paddingLeft: 20 * unit,
      paddingRight: 14 * unit,
    },
    row: { flexDirection: 'row', gap: 18 * unit },
    stampRow: { flexDirection: 'row' },
    raisedStamp: { marginTop: -24 * unit },
    fields: { flex: 1, gap: 11 * unit },
    shortField: { minWidth: 64 * unit },
    longField: { flexGrow: 1, flexBasis: 0 },
    label: { letterSpacing: unit, textTransform: 'uppercase' },
  });

export default TicketStub;
