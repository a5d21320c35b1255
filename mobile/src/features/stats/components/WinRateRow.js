import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { formatWinRate } from '../../../utils/format';
import WinRateBar from './WinRateBar';

/** A row of a ListGroup with the win rate of `totals`. `leading` is a crest or an icon tile. */
const WinRateRow = ({ leading, label, note, totals, isHighlighted = false }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const totalsText = t('common.totals', { wins: totals.wins, losses: totals.losses });
  const winRateText = formatWinRate(totals);

  return (
    <View
      accessible
      aria-label={[label, totalsText, winRateText, note].filter(Boolean).join(', ')}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {leading}
      <View style={styles.details}>
        <AppText variant="bodyBold">{label}</AppText>
        <WinRateBar totals={totals} />
        {note && (
          <AppText
            variant={isHighlighted ? 'captionBold' : 'caption'}
            color={isHighlighted ? 'accentText' : 'textSecondary'}
          >
            {note}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <AppText variant="numberSmall">{winRateText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {totalsText}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
    },
    highlighted: { backgroundColor: colors.accentTint },
    details: { flex: 1, gap: spacing.xs },
    figures: { minWidth: 64, alignItems: 'flex-end' },
  });

export default WinRateRow;
