import { countGames } from '@buzzerlog/common/winRate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import ChoiceChips from '../../../components/ChoiceChips';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import TextButton from '../../../components/TextButton';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import TabHeader from '../../../navigation/TabHeader';
import { spacing } from '../../../theme/theme';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import LuckyCharmList from '../components/LuckyCharmList';
import OverviewCard from '../components/OverviewCard';
import SeasonTable from '../components/SeasonTable';
import StatsMenu from '../components/StatsMenu';
import { selectLuckyCharms, selectPeriodTotals, selectTrend } from '../periodSelectors';
import { selectSeasonSplit, selectStatsSeasons } from '../statsSelectors';

const StatsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const seasons = useSelector(selectStatsSeasons);
  const [selectedSeason, setSelectedSeason] = useState(null);
  // Deleting the last record of the selected season removes its chip.
  const season = seasons.includes(selectedSeason) ? selectedSeason : null;
  const totals = useSelector((state) => selectPeriodTotals(state, season));
  const trend = useSelector((state) => selectTrend(state, season));
  const charms = useSelector((state) => selectLuckyCharms(state, season));
  const seasonRows = useSelector(selectSeasonSplit);
  const gameCount = countGames(totals);

  const openCharmTable = (initialKind) =>
    navigation.navigate('LuckyCharms', { season, initialKind });

  const seeAllButton = gameCount > 0 && (
    <TextButton
      label={t('common.seeAll')}
      trailingIcon="chevron-right"
      onPress={() => openCharmTable('food')}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('stats.title')} />
      {seasons.length > 0 && (
        <View style={styles.seasons}>
          <ChoiceChips
            isScrollable
            label={t('records.season')}
            options={[null, ...seasons].map((value) => ({
              value,
              label: value ?? t('records.allSeasons'),
            }))}
            value={season}
            onChange={setSelectedSeason}
          />
        </View>
      )}
      <ScrollContent
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
        }
      >
        <OverviewCard totals={totals} trend={trend} />
        <Section icon="clover" title={t('stats.luckyCharms')} action={seeAllButton}>
          <LuckyCharmList charms={charms} gameCount={gameCount} onOpenTable={openCharmTable} />
        </Section>
        {seasonRows.length > 0 && (
          <Section icon="calendar-month" title={t('stats.bySeason')}>
            <SeasonTable rows={seasonRows} highlightedSeason={season ?? seasonRows[0].key} />
          </Section>
        )}
        <Section icon="view-grid" title={t('stats.more')}>
          <StatsMenu season={season} />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  seasons: { paddingBottom: spacing.sm },
});

export default StatsScreen;
