import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Touchable from '../../../components/Touchable';
import { spacing } from '../../../theme/theme';
import { formatWinRate } from '../../../utils/format';
import { describeRankingRow } from '../describeRankingRow';
import PodiumStep from './PodiumStep';

const PodiumEntry = ({ row, isOwn, onPress }) => {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible aria-label={describeRankingRow(row, isOwn, t)} onPress={onPress}>
      <PodiumStep rank={row.rank} nickname={row.nickname} isHighlighted={isOwn}>
        <View style={styles.nameLine}>
          <AppText variant="captionBold" align="center" style={styles.nickname}>
            {row.nickname}
          </AppText>
          {isOwn && <Badge tone="accent" label={t('ranking.you')} />}
        </View>
        <AppText
          variant="numberSmall"
          color={row.rank === 1 ? 'accentText' : 'text'}
          align="center"
        >
          {formatWinRate(row)}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('common.totals', row)}
        </AppText>
      </PodiumStep>
    </Container>
  );
};

const styles = StyleSheet.create({
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  nickname: { maxWidth: '100%' },
});

export default PodiumEntry;
