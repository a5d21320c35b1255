import { toKstTime } from '@buzzerlog/common/kstDate';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import TextButton from '../../../components/TextButton';
import { useLocalization } from '../../../i18n/useLocalization';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { describeFixture } from '../../fixture/fixtureText';
import { getLastReportTimestamp, isStale } from '../liveRules';
import { selectIsStopped } from '../liveScoreSelectors';
import { selectNow } from '../liveScoreSlice';
import { formatPeriod, joinTexts } from '../liveScoreText';
import { resumeLockScreenScore } from '../liveScoreThunks';
import LiveScoreHeader from './LiveScoreHeader';
import LiveTeamRow from './LiveTeamRow';

const LiveScoreCard = ({ fixture }) => {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const isScoreStale = useSelector((state) => isStale(fixture, selectNow(state)));
  const isStopped = useSelector((state) => selectIsStopped(state, fixture.id));
  const label = joinTexts(
    t('liveScore.title'),
    describeFixture(fixture, localization),
    formatPeriod(fixture, t),
    fixture.gameClock,
  );

  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={label}>
        <LiveScoreHeader fixture={fixture} isStale={isScoreStale} />
        <LiveTeamRow fixture={fixture} team={fixture.homeTeam} isStale={isScoreStale} />
        <View style={styles.divider} />
        <LiveTeamRow fixture={fixture} team={fixture.awayTeam} isStale={isScoreStale} />
      </View>
      {isScoreStale && (
        <View accessible role="alert" style={[styles.footer, styles.staleFooter]}>
          <Icon name="clock-alert-outline" size={16} color="text" />
          <AppText variant="captionBold" style={styles.staleLabel}>
            {t('liveScore.stale')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('liveScore.lastUpdate', { time: toKstTime(getLastReportTimestamp(fixture)) })}
          </AppText>
        </View>
      )}
      {isStopped && (
        <View style={styles.footer}>
          <TextButton
            label={t('liveScore.showOnLockScreen')}
            onPress={() => dispatch(resumeLockScreenScore())}
          />
        </View>
      )}
    </Card>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    card: { padding: 0, borderRadius: radii.hero },
    divider: { height: 1, marginHorizontal: spacing.gutter, backgroundColor: colors.border },
    footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.inset },
    staleFooter: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
    staleLabel: { flex: 1 },
  });

export default LiveScoreCard;
