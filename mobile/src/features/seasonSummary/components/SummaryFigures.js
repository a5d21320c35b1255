import { countGames } from '@buzzerlog/common/winRate';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../i18n/useLocalization';
import { ticketColors } from '../../../theme/theme';
import { useTicketStyles } from '../../attendance/components/ticket/ticketLayout';
import TicketText from '../../attendance/components/ticket/TicketText';
import { getOpponent } from '../../fixture/seasonTeams';

const formatWinningScore = ({ homeScore, awayScore }) =>
  `${Math.max(homeScore, awayScore)}:${Math.min(homeScore, awayScore)}`;

const SummaryFigures = ({ summary: { totals, longestWinStreak, biggestWin } }) => {
  const { t, getLocalizedField } = useLocalization();
  const styles = useTicketStyles(createStyles);
  const opponent = biggestWin && getOpponent(biggestWin.fixture, biggestWin.cheeredTeamId);
  const gameCount = countGames(totals);
  const streakLength = longestWinStreak?.attendances.length ?? 0;
  const figures = [
    {
      label: t('seasonSummary.attended'),
      value: gameCount,
      detail: t('seasonSummary.games', { count: gameCount }),
    },
    {
      label: t('seasonSummary.bestStreak'),
      value: streakLength,
      detail: t('seasonSummary.streakWins', { count: streakLength }),
    },
    biggestWin && {
      label: t('stats.biggestWin'),
      value: formatWinningScore(biggestWin.fixture),
      detail: t('seasonSummary.versus', { opponent: getLocalizedField(opponent, 'shortName') }),
    },
  ];

  return (
    <View style={styles.figures}>
      {figures.filter(Boolean).map(({ label, value, detail }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value} ${detail}`}
          style={styles.figure}
        >
          <TicketText size={12} color="accent">
            {label}
          </TicketText>
          <TicketText font="display" size={28}>
            {value}
          </TicketText>
          <TicketText font="regular" size={12} color="textSecondary">
            {detail}
          </TicketText>
        </View>
      ))}
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    figures: { flexDirection: 'row', gap: 6 * unit },
    figure: {
      flexGrow: 1,
      alignItems: 'center',
      paddingVertical: 9 * unit,
      borderRadius: 12 * unit,
      backgroundColor: ticketColors.header,
    },
  });

export default SummaryFigures;
