import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import ListGroup from '../../../components/ListGroup';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import TeamCrest from '../../fixture/components/TeamCrest';
import { formatAdvantage, roundPoints } from '../formatAdvantage';
import WinRateRow from './WinRateRow';

const VERDICTS_BY_SIGN = { 1: 'higher', 0: 'equal', [-1]: 'lower' };

const TeamComparisonCard = ({ team, totals, comparison }) => {
  const { t, formatTeamName } = useLocalization();
  const { seasons, teamTotals, advantagePoints } = comparison;
  const verdict = VERDICTS_BY_SIGN[Math.sign(roundPoints(advantagePoints))];

  return (
    <>
      <ListGroup>
        <View accessible style={styles.verdict}>
          <AppText variant="numberLarge" color={verdict === 'higher' ? 'accentText' : 'text'}>
            {formatAdvantage(advantagePoints, t)}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t(`stats.verdict.${verdict}`)}
          </AppText>
        </View>
        <WinRateRow
          leading={<IconTile icon="ticket" size={36} />}
          label={t('stats.myGames')}
          totals={totals}
        />
        <WinRateRow
          leading={<TeamCrest team={team} size={36} />}
          label={formatTeamName(team)}
          totals={teamTotals}
        />
      </ListGroup>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t('stats.teamSeasons', { seasons: seasons.join(', ') })}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', padding: spacing.gutter },
  footnote: { marginHorizontal: spacing.xs },
});

export default TeamComparisonCard;
