import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { spacing } from '../../../theme/theme';
import { selectTicket } from '../attendanceSelectors';
import TicketActions from '../components/ticket/TicketActions';
import TicketCard from '../components/ticket/TicketCard';
import WinConfetti from '../components/ticket/WinConfetti';
import TicketNotes from '../components/TicketNotes';

const MAX_CARD_WIDTH = 400;

const TicketDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { attendanceId, isNew = false } = route.params;
  const cardWidth = Math.min(useWindowDimensions().width - 2 * spacing.gutter, MAX_CARD_WIDTH);
  // Undefined while the screen closes after a delete.
  const ticket = useSelector((state) => selectTicket(state, attendanceId));

  return (
    <Screen>
      <StackHeader title={t('ticket.title')} />
      {ticket && (
        <ScrollContent>
          <TicketCard ticket={ticket} width={cardWidth} />
          <TicketActions ticket={ticket} />
          <TicketNotes ticket={ticket} />
        </ScrollContent>
      )}
      {ticket && isNew && <WinConfetti ticket={ticket} />}
    </Screen>
  );
};

export default TicketDetailScreen;
