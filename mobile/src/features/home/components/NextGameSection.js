import { useSelector } from 'react-redux';
import Card from '../../../components/Card';
import LoadingState from '../../../components/LoadingState';
import LoadFailedState from '../../fixture/components/LoadFailedState';
import {
  selectAreSeasonsCached,
  selectCurrentSeasons,
  selectNextFixture,
} from '../../fixture/fixtureSelectors';
import { selectRefreshError } from '../../fixture/fixtureSlice';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import { selectLiveFixture } from '../../liveScore/liveScoreSelectors';
import NextGameCard from './NextGameCard';
import OffSeasonCard from './OffSeasonCard';

const NextGameSection = () => {
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const nextFixture = useSelector(selectNextFixture);
  const liveFixture = useSelector(selectLiveFixture);
  const isCached = useSelector((state) =>
    selectAreSeasonsCached(state, selectCurrentSeasons(state)),
  );
  const hasRefreshFailed = useSelector(selectRefreshError) !== null;

  if (nextFixture) {
    return nextFixture === liveFixture ? null : <NextGameCard fixture={nextFixture} />;
  }
  if (isCached) {
    return <OffSeasonCard />;
  }
  return (
    <Card>
      {hasRefreshFailed ? (
        <LoadFailedState isRetrying={isRefreshing} onRetry={handleRefresh} />
      ) : (
        <LoadingState />
      )}
    </Card>
  );
};

export default NextGameSection;
