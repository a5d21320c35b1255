import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { spacing, typography } from '../../../theme/theme';
import { formatWinRate } from '../../../utils/format';
import WinRateBar from '../../stats/components/WinRateBar';
import { selectTotals } from '../../stats/statsSelectors';

const WinRateCard = ({ onPress }) => {
  const { t } = useTranslation();
  const totals = useSelector(selectTotals);
  const winRateText = formatWinRate(totals);
  const totalsText = t('common.totals', totals);

  return (
    <Card aria-label={`${t('home.winRate')} ${winRateText}, ${totalsText}`} onPress={onPress}>
      <AppText variant="caption" color="textSecondary">
        {t('home.winRate')}
      </AppText>
      <View style={styles.figures}>
        <AppText variant="numberLarge">
          {winRateText.replace('%', '')}
          {winRateText.endsWith('%') && (
            <AppText variant="numberLarge" style={styles.percentSign}>
              %
            </AppText>
          )}
        </AppText>
        <AppText variant="bodyBold">{totalsText}</AppText>
      </View>
      <WinRateBar totals={totals} />
    </Card>
  );
};

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  percentSign: { fontSize: typography.title.fontSize },
});

export default WinRateCard;
