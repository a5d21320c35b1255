import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { countCollectedStamps, selectArenaStamps } from '../../arenaStamp/arenaStamps';
import { countEarnedBadges, selectBadges } from '../../badge/badges';
import SeasonSummaryRow from '../../seasonSummary/components/SeasonSummaryRow';
import { selectCountedInPeriod } from '../periodSelectors';

/** Links to the screens below Stats, which open on `season`. */
const StatsMenu = ({ season }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stamps = useSelector((state) => selectArenaStamps(state, season));
  const badges = useSelector((state) => selectBadges(state, season));
  const summarySeason = useSelector(
    (state) => selectCountedInPeriod(state, season)[0]?.fixture.season,
  );

  return (
    <ListGroup>
      <ListRow
        icon="fire"
        label={t('stats.performance')}
        description={t('stats.performanceHint')}
        onPress={() => navigation.navigate('Performance', { season })}
      />
      <ListRow
        icon="chart-bar"
        label={t('stats.splits')}
        description={t('stats.splitsHint')}
        onPress={() => navigation.navigate('Splits', { season })}
      />
      <ListRow
        icon="stamper"
        label={t('arenaStamp.title')}
        description={t('arenaStamp.progress', {
          collectedCount: countCollectedStamps(stamps),
          totalCount: stamps.length,
        })}
        onPress={() => navigation.navigate('ArenaStamps', { season })}
      />
      <ListRow
        icon="medal"
        label={t('badge.title')}
        description={t('badge.progress', {
          earnedCount: countEarnedBadges(badges),
          totalCount: badges.length,
        })}
        onPress={() => navigation.navigate('Badges', { season })}
      />
      {summarySeason && <SeasonSummaryRow season={summarySeason} />}
    </ListGroup>
  );
};

export default StatsMenu;
