import { getGameResult } from '@buzzerlog/common/gameResult';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import TeamCrest from '../../fixture/components/TeamCrest';
import { hasScores } from '../../fixture/fixtureText';
import { getOpponent } from '../../fixture/seasonTeams';

const BulkEntryRow = ({ fixture, myTeamId, isSelected, isLogged, onToggle }) => {
  const { t, formatDate, getLocalizedField } = useLocalization();
  const { homeScore, awayScore, seasonStage } = fixture;
  const opponent = getOpponent(fixture, myTeamId);
  const isHome = fixture.homeTeamId === myTeamId;
  const result = getGameResult(fixture, myTeamId);
  const isChecked = isSelected || isLogged;
  const captions = [
    formatDate(fixture.date, 'short'),
    t(isHome ? 'fixture.home' : 'fixture.away'),
    seasonStage !== 'regular' && t(`fixture.stage.${seasonStage}`),
    isLogged && t('attendance.logged'),
  ];

  return (
    <Card
      role="checkbox"
      aria-checked={isChecked}
      disabled={isLogged}
      isHighlighted={isSelected}
      onPress={() => onToggle([fixture.id], !isSelected)}
      style={styles.card}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'accentText' : 'textSecondary'}
      />
      <TeamCrest team={opponent} size={32} />
      <View style={styles.game}>
        <AppText variant="bodyBold">{getLocalizedField(opponent, 'shortName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {captions.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.result}>
        {hasScores(fixture) && (
          <AppText variant="bodyBold">
            {isHome ? `${homeScore}:${awayScore}` : `${awayScore}:${homeScore}`}
          </AppText>
        )}
        <AppText variant="label" color={result === 'win' ? 'accentText' : 'textSecondary'}>
          {t(`attendance.result.${result}`)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  game: { flex: 1 },
  result: { alignItems: 'flex-end' },
});

export default memo(BulkEntryRow);
