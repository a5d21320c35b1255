import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { spacing } from '../../../theme/theme';
import { formatWinRate } from '../../../utils/format';
import { describeRankingRow } from '../describeRankingRow';

const RankingRow = ({ row, isOwn = false, onPress }) => {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      aria-label={describeRankingRow(row, isOwn, t)}
      isHighlighted={isOwn}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="bodyBold" align="center" style={styles.rank}>
        {row.rank ?? '–'}
      </AppText>
      <Avatar nickname={row.nickname} size={38} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <AppText variant="bodyBold" style={styles.nickname}>
            {row.nickname}
          </AppText>
          {isOwn && <Badge tone="accent" label={t('ranking.you')} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('common.totals', row)}
        </AppText>
      </View>
      <AppText variant="numberSmall">{formatWinRate(row)}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  rank: { minWidth: 24 },
  texts: { flex: 1, marginLeft: spacing.xs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  nickname: { maxWidth: '100%' },
});

export default RankingRow;
