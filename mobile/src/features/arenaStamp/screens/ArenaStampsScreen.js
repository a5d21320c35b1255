import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import CollectionGrid from '../../stats/components/CollectionGrid';
import PeriodHeader from '../../stats/components/PeriodHeader';
import { countCollectedStamps, selectArenaStamps } from '../arenaStamps';
import ArenaStampCard from '../components/ArenaStampCard';

const ArenaStampsScreen = ({ route }) => {
  const { season } = route.params;
  const { t } = useTranslation();
  const stamps = useSelector((state) => selectArenaStamps(state, season));
  const collectedCount = countCollectedStamps(stamps);

  return (
    <Screen>
      <PeriodHeader title={t('arenaStamp.title')} season={season} />
      <CollectionGrid
        title={t('arenaStamp.progress', { collectedCount, totalCount: stamps.length })}
        hint={t('arenaStamp.hint')}
        items={stamps}
        collectedCount={collectedCount}
        renderItem={(stamp) => <ArenaStampCard stamp={stamp} />}
      />
    </Screen>
  );
};

export default ArenaStampsScreen;
