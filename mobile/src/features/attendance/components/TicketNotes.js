import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import { getFixtureTeam } from '../../fixture/seasonTeams';
import { selectMyTeamId } from '../../settings/settingsSlice';
import { isShortText } from './ticket/stubText';

/** The memo, and in full each text that the stub may have shortened. */
const listNotes = ({ memo, companionNames, foodNames, seat }) => [
  ...(memo === '' ? [] : [{ labelKey: 'attendance.memo', text: memo }]),
  ...[
    { labelKey: 'ticket.companions', text: companionNames.join(', ') },
    { labelKey: 'ticket.foods', text: foodNames.join(', ') },
    { labelKey: 'ticket.seat', text: seat },
  ].filter(({ text }) => !isShortText(text)),
];

/** What a record holds beyond the printed ticket. */
const TicketNotes = ({ ticket }) => {
  const { t, getLocalizedField } = useLocalization();
  const myTeamId = useSelector(selectMyTeamId);
  const cheeredTeam = getFixtureTeam(ticket.fixture, ticket.cheeredTeamId);
  const notes = listNotes(ticket);

  return (
    <>
      {notes.length > 0 && (
        <Card style={styles.notes}>
          {notes.map(({ labelKey, text }) => (
            <View key={labelKey} style={styles.note}>
              <AppText variant="captionBold" color="accentText">
                {t(labelKey)}
              </AppText>
              <AppText selectable>{text}</AppText>
            </View>
          ))}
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
  notes: { gap: spacing.md },
  note: { gap: spacing.xs },
});

export default TicketNotes;
