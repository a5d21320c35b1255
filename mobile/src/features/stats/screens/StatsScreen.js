import { countGames } from '@buzzerlog/common/winRate';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import TabHeader from '../../../navigation/TabHeader';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import LuckyCharmList from '../components/LuckyCharmList';
import OverviewCard from '../components/OverviewCard';
import SeasonTable from '../components/SeasonTable';
import { selectLuckyCharms, selectSeasonSplit, selectTotals } from '../statsSelectors';

const StatsScreen = () => {
  const { t } = useTranslation();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const totals = useSelector(selectTotals);
  const charms = useSelector(selectLuckyCharms);
  const seasonRows = useSelector(selectSeasonSplit);

  return (
    <Screen>
      <TabHeader title={t('stats.title')} />
      <ScrollContent
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
        }
      >
        <OverviewCard totals={totals} />
        <Section icon="clover" title={t('stats.luckyCharms')}>
          <LuckyCharmList charms={charms} gameCount={countGames(totals)} />
        </Section>
        {seasonRows.length > 0 && (
          <Section icon="calendar-month" title={t('stats.bySeason')}>
            <SeasonTable rows={seasonRows} />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default StatsScreen;
