import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import LoadingState from '../../../components/LoadingState';
import ScrollContent from '../../../components/ScrollContent';
import { selectIsOnline } from '../../../store/lifecycleSlice';
import LoadFailedState from '../../fixture/components/LoadFailedState';
import { selectHasRankingFailed, selectRankingRows } from '../rankingSlice';
import { refreshRanking } from '../rankingThunks';
import RankingList from './RankingList';
import TotalsConflictPrompt from './TotalsConflictPrompt';

/** Shows the cached ranking at once, and refreshes it whenever the tab gains focus. */
const RankingContent = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const rows = useSelector(selectRankingRows);
  const isStale = useSelector((state) => !selectIsOnline(state) || selectHasRankingFailed(state));
  const [isRefreshing, setIsRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      dispatch(refreshRanking());
    }, [dispatch]),
  );

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(refreshRanking());
    setIsRefreshing(false);
  };

  if (rows.length > 0) {
    return (
      <RankingList
        rows={rows}
        isStale={isStale}
        isRefreshing={isRefreshing}
        onRefresh={handleRefresh}
      />
    );
  }
  return (
    <ScrollContent>
      <TotalsConflictPrompt />
      {isStale ? (
        <LoadFailedState
          title={t('ranking.loadFailedTitle')}
          isRetrying={isRefreshing}
          onRetry={handleRefresh}
        />
      ) : (
        <LoadingState />
      )}
    </ScrollContent>
  );
};

export default RankingContent;
