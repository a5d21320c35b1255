import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import ListGroup from '../../../components/ListGroup';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import UnderlineTabs from '../../../components/UnderlineTabs';
import { spacing } from '../../../theme/theme';
import { formatWinRate } from '../../../utils/format';
import PeriodHeader from '../components/PeriodHeader';
import WinRateRow from '../components/WinRateRow';
import { formatAdvantage } from '../formatAdvantage';
import {
  CHARM_ICONS,
  countMissingGames,
  MIN_CHARM_ADVANTAGE_POINTS,
  MIN_CHARM_GAME_COUNT,
} from '../luckyCharms';
import { selectCharmTables, selectPeriodTotals } from '../periodSelectors';
import { useCharmName } from '../useCharmName';

const LuckyCharmsScreen = ({ route }) => {
  const { season, initialKind } = route.params;
  const { t } = useTranslation();
  const getCharmName = useCharmName();
  const tables = useSelector((state) => selectCharmTables(state, season));
  const totals = useSelector((state) => selectPeriodTotals(state, season));
  const [kind, setKind] = useState(initialKind);
  const tabs = Object.entries(tables).map(([value, rows]) => ({
    value,
    label: t(`stats.charmTab.${value}`),
    count: rows.length,
  }));

  const describeRow = (row) => {
    const missingGameCount = countMissingGames(row);
    if (missingGameCount > 0) {
      return t('stats.missingGames', { count: missingGameCount });
    }
    const advantageText = formatAdvantage(row.advantagePoints, t);
    return row.isCharm ? `${advantageText} · ${t(`stats.charm.${kind}`)}` : advantageText;
  };

  return (
    <Screen>
      <PeriodHeader title={t('stats.luckyCharms')} season={season} />
      <UnderlineTabs tabs={tabs} value={kind} onChange={setKind} />
      {tables[kind].length > 0 ? (
        <ScrollContent key={kind}>
          <AppText variant="caption" color="textSecondary" style={styles.rule}>
            {t('stats.charmRule', {
              gameCount: MIN_CHARM_GAME_COUNT,
              points: MIN_CHARM_ADVANTAGE_POINTS,
              winRate: formatWinRate(totals),
            })}
          </AppText>
          <ListGroup>
            {tables[kind].map((row) => (
              <WinRateRow
                key={row.key}
                label={getCharmName(row)}
                note={describeRow(row)}
                totals={row}
                isHighlighted={row.isCharm}
              />
            ))}
          </ListGroup>
        </ScrollContent>
      ) : (
        <EmptyState
          icon={CHARM_ICONS[kind]}
          title={t('stats.emptyTableTitle')}
          message={t(`stats.emptyTableMessage.${kind}`)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  rule: { marginTop: spacing.md, marginHorizontal: spacing.xs },
});

export default LuckyCharmsScreen;
