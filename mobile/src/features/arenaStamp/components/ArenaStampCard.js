import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing, ticketColors } from '../../../theme/theme';
import ArenaStamp from './ArenaStamp';

/** A collected stamp is on ticket paper in both themes, and opens the first visit's ticket. */
const ArenaStampCard = ({ stamp }) => {
  const { t, formatDate, getLocalizedField } = useLocalization();
  const navigation = useNavigation();
  const [firstVisit] = stamp.visits;
  const isCollected = firstVisit !== undefined;
  const name = getLocalizedField(stamp, 'arena');
  const captions = isCollected
    ? [
        t('arenaStamp.visits', { count: stamp.visits.length }),
        t('arenaStamp.firstVisit', { date: formatDate(firstVisit.fixture.date, 'medium') }),
      ]
    : [t('arenaStamp.notVisited')];

  const openTicket = () => navigation.navigate('TicketDetail', { attendanceId: firstVisit.id });

  return (
    <Card
      accessible
      aria-label={[name, ...captions].join(', ')}
      onPress={isCollected ? openTicket : undefined}
      style={[styles.card, isCollected && styles.paper]}
    >
      <ArenaStamp arenaId={stamp.key} isCollected={isCollected} size={116} />
      <AppText
        variant="captionBold"
        align="center"
        style={[styles.name, isCollected && styles.paperName]}
      >
        {name}
      </AppText>
      <AppText
        variant="label"
        color="textSecondary"
        align="center"
        style={isCollected && styles.paperCaption}
      >
        {captions.join('\n')}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  name: { flexGrow: 1 },
  paper: { borderColor: ticketColors.stub, backgroundColor: ticketColors.stub },
  paperName: { color: ticketColors.stubText },
  paperCaption: { color: ticketColors.stubLabel },
});

export default ArenaStampCard;
