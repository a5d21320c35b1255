import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import ListGroup from '../../../components/ListGroup';
import { spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { formatWinRate } from '../../../utils/format';

const SeasonTable = ({ rows, highlightedSeason }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  const renderRow = ({ key: season, wins, losses }) => {
    const totalsText = t('common.totals', { wins, losses });
    const winRateText = formatWinRate({ wins, losses });
    return (
      <View
        key={season}
        accessible
        aria-label={`${season}, ${totalsText}, ${winRateText}`}
        style={[styles.row, season === highlightedSeason && styles.highlighted]}
      >
        <AppText variant="bodyBold" style={styles.cell}>
          {season}
        </AppText>
        <AppText variant="bodyBold">{totalsText}</AppText>
        <AppText variant="bodyBold" align="right" style={styles.cell}>
          {winRateText}
        </AppText>
      </View>
    );
  };

  return <ListGroup>{rows.map(renderRow)}</ListGroup>;
};

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
    highlighted: { backgroundColor: colors.accentTint },
    cell: { flex: 1 },
  });

export default SeasonTable;
