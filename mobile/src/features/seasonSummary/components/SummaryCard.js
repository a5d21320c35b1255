import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n/useLocalization';
import { ticketColors } from '../../../theme/theme';
import { formatWinRate } from '../../../utils/format';
import {
  HEADER_HEIGHT,
  TICKET_HEIGHT,
  TICKET_WIDTH,
  TicketUnitContext,
} from '../../attendance/components/ticket/ticketLayout';
import TicketPaper from '../../attendance/components/ticket/TicketPaper';
import TicketText from '../../attendance/components/ticket/TicketText';
import TeamCrest from '../../fixture/components/TeamCrest';
import SummaryFigures from './SummaryFigures';
import SummaryStub from './SummaryStub';

/** Draws a `summarizeSeason` result as a season ticket. */
const SummaryCard = ({ summary, areCompanionsHidden, width }) => {
  const { t, getLocalizedField } = useLocalization();
  const unit = width / TICKET_WIDTH;
  const styles = useMemo(() => createStyles(unit), [unit]);
  const { season, team, totals, results } = summary;

  return (
    <TicketUnitContext value={unit}>
      <View testID="summary-card" style={styles.card}>
        <TicketPaper />
        <View style={styles.header}>
          <TicketText size={13} style={styles.title}>
            {t('seasonSummary.title')}
          </TicketText>
          <TicketText font="display" size={15} color="accent">{`KBL ${season}`}</TicketText>
        </View>
        <View style={styles.body}>
          <View style={styles.team}>
            <TeamCrest team={team} size={32 * unit} />
            <TicketText size={15} numberOfLines={1} style={styles.teamName}>
              {getLocalizedField(team, 'name')}
            </TicketText>
          </View>
          <View style={styles.winRate}>
            <TicketText font="display" size={76} color="accent">
              {formatWinRate(totals)}
            </TicketText>
            <TicketText size={17} style={styles.totals}>
              {`${t('stats.winRate')} · ${t('common.totals', totals)}`}
            </TicketText>
          </View>
          <View style={styles.results}>
            {results.map((result, index) => (
              <View key={index} style={[styles.result, styles[result]]} />
            ))}
          </View>
          <SummaryFigures summary={summary} />
        </View>
        <SummaryStub summary={summary} areCompanionsHidden={areCompanionsHidden} />
      </View>
    </TicketUnitContext>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    card: { width: TICKET_WIDTH * unit, height: TICKET_HEIGHT * unit },
    header: {
      height: HEADER_HEIGHT * unit,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 20 * unit,
    },
    title: { flex: 1, letterSpacing: 0.6 * unit, textTransform: 'uppercase' },
    body: { flex: 1, justifyContent: 'space-between', padding: 18 * unit },
    team: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 * unit },
    teamName: { flexShrink: 1 },
    winRate: { alignItems: 'center', marginTop: -10 * unit },
    totals: { marginTop: -6 * unit },
    results: {
      height: 20 * unit,
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      gap: 2 * unit,
    },
    result: { flex: 1, maxWidth: 12 * unit, borderRadius: 2 * unit },
    win: { height: '100%', backgroundColor: ticketColors.accent },
    loss: { height: '45%', backgroundColor: ticketColors.neutralStamp },
  });

export default SummaryCard;
