import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useLocalization } from '../../../i18n/useLocalization';
import { selectToday } from '../../../store/lifecycleSlice';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { formatTipoffTime } from '../../../utils/format';
import TeamCrest from '../../fixture/components/TeamCrest';
import { formatDayCount } from '../../fixture/fixtureText';
import { getOpponent } from '../../fixture/seasonTeams';
import { selectMyTeamId } from '../../settings/settingsSlice';

const NextGameCard = ({ fixture }) => {
  const { t, formatDate, formatTeamName, getLocalizedField } = useLocalization();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const myTeamId = useSelector(selectMyTeamId);
  const dayCountText = formatDayCount(useSelector(selectToday), fixture.date);
  const side = t(fixture.homeTeamId === myTeamId ? 'fixture.home' : 'fixture.away');
  const opponent = getOpponent(fixture, myTeamId);

  return (
    <Card
      onPress={() => navigation.navigate('Calendar', { date: fixture.date })}
      style={styles.card}
    >
      <View style={styles.details}>
        <Badge label={t('home.nextGame', { side })} />
        <View style={styles.opponent}>
          <TeamCrest team={opponent} size={34} />
          <AppText variant="heading" style={styles.opponentName}>
            {t('home.opponent', { team: formatTeamName(opponent) })}
          </AppText>
        </View>
        <View style={styles.schedule}>
          <AppText variant="caption" color="textSecondary">
            {`${formatDate(fixture.date, 'short')} · ${formatTipoffTime(fixture)}`}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {getLocalizedField(fixture, 'arena')}
          </AppText>
        </View>
      </View>
      <View style={styles.dayCountRing}>
        <View style={styles.dayCount}>
          <AppText
            variant={dayCountText.length > 4 ? 'numberSmall' : 'number'}
            color="onAccent"
            maxFontSizeMultiplier={1}
          >
            {dayCountText}
          </AppText>
        </View>
      </View>
    </Card>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      borderRadius: radii.hero,
      borderTopWidth: 3,
      borderColor: colors.accentBorder,
      borderTopColor: colors.accent,
      backgroundColor: colors.heroSurface,
    },
    details: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
    opponent: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    opponentName: { flex: 1 },
    schedule: { alignSelf: 'stretch' },
    dayCountRing: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.accentTint },
    dayCount: {
      width: 80,
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });

export default NextGameCard;
