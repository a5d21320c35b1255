import { View } from 'react-native';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import { useLocalization } from '../../../i18n/useLocalization';
import TeamCrest from '../../fixture/components/TeamCrest';
import { getOpponent } from '../../fixture/seasonTeams';
import NoResultsState from '../components/NoResultsState';
import PeriodHeader from '../components/PeriodHeader';
import WinRateRow from '../components/WinRateRow';
import { selectSplits } from '../periodSelectors';

const SPLIT_ICONS = {
  side: 'swap-horizontal',
  opponent: 'shield-half-full',
  arena: 'stadium-variant',
  weekday: 'calendar-week',
};

const SplitsScreen = ({ route }) => {
  const { season } = route.params;
  const { t, formatDate, formatTeamName, getLocalizedField } = useLocalization();
  const splits = useSelector((state) => selectSplits(state, season));

  const renderRow = (splitName, row) => {
    const { fixture, cheeredTeamId } = row.latestAttendance;
    const opponent = getOpponent(fixture, cheeredTeamId);
    const labels = {
      side: t(fixture.homeTeamId === cheeredTeamId ? 'fixture.home' : 'fixture.away'),
      opponent: formatTeamName(opponent),
      arena: getLocalizedField(fixture, 'arena'),
      weekday: formatDate(fixture.date, 'weekdayFull'),
    };
    return (
      <WinRateRow
        key={row.key}
        leading={splitName === 'opponent' && <TeamCrest team={opponent} size={36} />}
        label={labels[splitName]}
        totals={row}
      />
    );
  };

  const renderSplit = ([splitName, rows]) => {
    const title = t(`stats.split.${splitName}`);
    return (
      <View key={splitName} role="group" aria-label={title}>
        <Section icon={SPLIT_ICONS[splitName]} title={title}>
          <ListGroup>{rows.map((row) => renderRow(splitName, row))}</ListGroup>
        </Section>
      </View>
    );
  };

  return (
    <Screen>
      <PeriodHeader title={t('stats.splits')} season={season} />
      {splits.side.length > 0 ? (
        <ScrollContent>{Object.entries(splits).map(renderSplit)}</ScrollContent>
      ) : (
        <NoResultsState />
      )}
    </Screen>
  );
};

export default SplitsScreen;
