import { formatWinRate } from '../../utils/format';

/** Describes a ranking row for screen readers: `Rank 2, Mina, You, 75.0%, 9–3`. */
export const describeRankingRow = (row, isOwn, t) =>
  [
    row.rank === null ? t('ranking.unranked') : t('ranking.rank', { rank: row.rank }),
    row.nickname,
    ...(isOwn ? [t('ranking.you')] : []),
    formatWinRate(row),
    t('common.totals', row),
  ].join(', ');
