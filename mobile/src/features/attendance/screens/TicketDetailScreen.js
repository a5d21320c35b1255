import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { spacing } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import { selectTicket } from '../attendanceSelectors';
import DeleteTicketButton from '../components/DeleteTicketButton';
import TicketCard from '../components/ticket/TicketCard';
import TicketNotes from '../components/TicketNotes';

const MAX_CARD_WIDTH = 400;

const TicketDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardWidth = Math.min(useWindowDimensions().width - 2 * spacing.gutter, MAX_CARD_WIDTH);
  // Undefined while the screen closes after a delete.
  const ticket = useSelector((state) => selectTicket(state, route.params.attendanceId));

  return (
    <Screen>
      <StackHeader title={t('ticket.title')} />
      {ticket && (
        <ScrollContent>
          <TicketCard ticket={ticket} width={cardWidth} backgroundColor={colors.background} />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('AttendanceForm', { fixtureId: ticket.fixtureId })}
              style={styles.action}
            />
            <DeleteTicketButton attendanceId={ticket.id} style={styles.action} />
          </View>
          <TicketNotes ticket={ticket} />
        </ScrollContent>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});

export default TicketDetailScreen;
