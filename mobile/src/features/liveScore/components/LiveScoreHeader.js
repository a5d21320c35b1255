import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useLocalization } from '../../../i18n/useLocalization';
import { radii, spacing, ticketColors } from '../../../theme/theme';
import { formatQuarter } from '../liveScoreText';

/** The live card's dark strip. Like the ticket, it has one palette in both themes. */
const LiveScoreHeader = ({ fixture, isStale }) => {
  const { t, getLocalizedField } = useLocalization();
  return (
    <View style={[styles.header, isStale && styles.staleHeader]}>
      <View style={[styles.tag, isStale && styles.staleTag]}>
        <AppText variant="label" style={styles.text}>
          LIVE
        </AppText>
      </View>
      <AppText variant="caption" numberOfLines={1} style={styles.arena}>
        {getLocalizedField(fixture, 'arena')}
      </AppText>
      {Boolean(fixture.quarter) && (
        <AppText variant="bodyBold" style={styles.quarter}>
          {formatQuarter(fixture.quarter, t)}
        </AppText>
      )}
      {Boolean(fixture.gameClock) && (
        <AppText variant="numberSmall" style={[styles.text, styles.gameClock]}>
          {fixture.gameClock}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: ticketColors.accent,
    backgroundColor: ticketColors.header,
  },
  staleHeader: { borderBottomColor: ticketColors.neutralStamp },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: ticketColors.winStamp,
  },
  staleTag: { backgroundColor: ticketColors.neutralStamp },
  text: { color: ticketColors.text },
  arena: { flex: 1, color: ticketColors.textSecondary },
  quarter: { color: ticketColors.accent },
  gameClock: { fontVariant: ['tabular-nums'] },
});

export default LiveScoreHeader;
