import { getScoreMargin } from '@buzzerlog/common/gameResult';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import TeamCrest from '../../fixture/components/TeamCrest';

const LiveTeamRow = ({ fixture, team, isStale }) => {
  const { t, getLocalizedField } = useLocalization();
  const isHome = team.id === fixture.homeTeamId;
  const margin = getScoreMargin(fixture, team.id);

  return (
    <View style={styles.row}>
      <TeamCrest team={team} size={36} />
      <View style={styles.names}>
        <AppText variant="bodyBold">{getLocalizedField(team, 'shortName')}</AppText>
        <AppText variant="label" color="textSecondary">
          {t(isHome ? 'fixture.home' : 'fixture.away')}
        </AppText>
      </View>
      {margin > 0 && !isStale && <Badge label={`+${margin}`} />}
      <AppText
        variant="numberLarge"
        color={margin < 0 || isStale ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1}
        style={styles.score}
      >
        {isHome ? fixture.homeScore : fixture.awayScore}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
  },
  names: { flex: 1 },
  score: { fontVariant: ['tabular-nums'] },
});

export default LiveTeamRow;
