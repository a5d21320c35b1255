import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../../i18n/useLocalization';
import TeamCrest from '../../../fixture/components/TeamCrest';
import { hasScores } from '../../../fixture/fixtureText';
import { useTicketStyles, useTicketUnit } from './ticketLayout';
import TicketText from './TicketText';

const TicketScoreboard = ({ fixture, cheeredTeamId }) => {
  const { t, getLocalizedField } = useLocalization();
  const unit = useTicketUnit();
  const styles = useTicketStyles(createStyles);

  const renderTeam = (team) => (
    <View style={styles.team}>
      <TeamCrest team={team} size={56 * unit} />
      <TicketText size={12} numberOfLines={2} style={styles.teamName}>
        {getLocalizedField(team, 'shortName')}
      </TicketText>
    </View>
  );

  const renderScore = (score, teamId) => (
    <TicketText font="display" size={40} color={teamId === cheeredTeamId ? 'accent' : 'text'}>
      {score}
    </TicketText>
  );

  return (
    <View style={styles.scoreboard}>
      {renderTeam(fixture.homeTeam)}
      <View style={styles.center}>
        {hasScores(fixture) ? (
          <View style={styles.scores}>
            {renderScore(fixture.homeScore, fixture.homeTeamId)}
            <TicketText font="display" size={32} color="textSecondary">
              :
            </TicketText>
            {renderScore(fixture.awayScore, fixture.awayTeamId)}
          </View>
        ) : (
          <TicketText font="display" size={40}>
            VS
          </TicketText>
        )}
        <TicketText size={12} color="textSecondary" style={styles.status}>
          {t(`fixture.status.${fixture.status}`)}
        </TicketText>
      </View>
      {renderTeam(fixture.awayTeam)}
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    scoreboard: {
      height: 116 * unit,
      flexDirection: 'row',
      paddingTop: 16 * unit,
      paddingHorizontal: 10 * unit,
    },
    team: { flex: 1, alignItems: 'center', gap: 5 * unit },
    teamName: { textAlign: 'center' },
    center: { width: 160 * unit, alignItems: 'center' },
    scores: { flexDirection: 'row', alignItems: 'center', gap: 6 * unit },
    status: { letterSpacing: 1.5 * unit, textTransform: 'uppercase' },
  });

export default TicketScoreboard;
