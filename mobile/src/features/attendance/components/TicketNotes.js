import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import { getFixtureTeam } from '../../fixture/seasonTeams';
import { selectMyTeamId } from '../../settings/settingsSlice';

/** What a record holds beyond the printed ticket. */
const TicketNotes = ({ ticket }) => {
  const { t, getLocalizedField } = useLocalization();
  const myTeamId = useSelector(selectMyTeamId);
  const cheeredTeam = getFixtureTeam(ticket.fixture, ticket.cheeredTeamId);

  return (
    <>
      {ticket.memo !== '' && (
        <Card style={styles.memo}>
          <AppText variant="captionBold" color="accentText">
            {t('attendance.memo')}
          </AppText>
          <AppText selectable>{ticket.memo}</AppText>
        </Card>
      )}
      {cheeredTeam.id !== myTeamId && (
        <Banner
          tone="info"
          message={t('ticket.otherTeam', { team: getLocalizedField(cheeredTeam, 'shortName') })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  memo: { gap: spacing.xs },
});

export default TicketNotes;
