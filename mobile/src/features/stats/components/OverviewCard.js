import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { formatWinRate } from '../../../utils/format';
import TrendChart from './TrendChart';
import WinRateBar from './WinRateBar';

const OverviewCard = ({ totals, trend }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const columns = [
    { label: t('stats.winRate'), value: formatWinRate(totals) },
    { label: t('stats.wins'), value: totals.wins },
    { label: t('stats.losses'), value: totals.losses },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {columns.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            aria-label={`${label} ${value}`}
            style={[styles.column, index > 0 && styles.ruled]}
          >
            <AppText variant="number">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <WinRateBar totals={totals} />
      {trend.length > 1 && <TrendChart winRates={trend} />}
    </Card>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    columns: { flexDirection: 'row' },
    column: { flexGrow: 1, alignItems: 'center' },
    ruled: { borderLeftWidth: 1, borderLeftColor: colors.border },
  });

export default OverviewCard;
