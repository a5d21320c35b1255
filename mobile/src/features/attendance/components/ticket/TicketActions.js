import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import { spacing } from '../../../../theme/theme';
import SaveImageButton from '../../../share/components/SaveImageButton';
import { createTicketImage } from '../../../share/ticketImages';
import DeleteTicketButton from '../DeleteTicketButton';

const TicketActions = ({ ticket }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <Button
          icon="sticker-emoji"
          label={t('sticker.decorate')}
          onPress={() => navigation.navigate('Decorate', { attendanceId: ticket.id })}
          style={styles.action}
        />
        <SaveImageButton image={createTicketImage(ticket, 'ticket')} style={styles.action} />
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('AttendanceForm', { fixtureId: ticket.fixtureId })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon="share-variant"
          label={t('share.share')}
          onPress={() => navigation.navigate('ShareTicket', { attendanceId: ticket.id })}
          style={styles.action}
        />
        <DeleteTicketButton attendanceId={ticket.id} style={styles.action} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

export default TicketActions;
