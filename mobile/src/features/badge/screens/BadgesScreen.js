import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import CollectionGrid from '../../stats/components/CollectionGrid';
import PeriodHeader from '../../stats/components/PeriodHeader';
import { countEarnedBadges, selectBadges } from '../badges';
import BadgeCard from '../components/BadgeCard';

const BadgesScreen = ({ route }) => {
  const { season } = route.params;
  const { t } = useTranslation();
  const badges = useSelector((state) => selectBadges(state, season));
  const earnedCount = countEarnedBadges(badges);

  return (
    <Screen>
      <PeriodHeader title={t('badge.title')} season={season} />
      <CollectionGrid
        title={t('badge.progress', { earnedCount, totalCount: badges.length })}
        hint={t('badge.hint')}
        items={badges}
        collectedCount={earnedCount}
        renderItem={(badge) => <BadgeCard badge={badge} />}
      />
    </Screen>
  );
};

export default BadgesScreen;
