import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import AttendanceRow from '../../attendance/components/AttendanceRow';
import LoadFailedState from '../../fixture/components/LoadFailedState';
import { getFixtureTeam } from '../../fixture/seasonTeams';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import NoResultsState from '../components/NoResultsState';
import PeriodHeader from '../components/PeriodHeader';
import StreakList from '../components/StreakList';
import TeamComparisonCard from '../components/TeamComparisonCard';
import {
  selectBiggestWin,
  selectCountedInPeriod,
  selectPeriodTotals,
  selectStreaks,
  selectTeamComparison,
} from '../periodSelectors';

const PerformanceScreen = ({ route }) => {
  const { season } = route.params;
  const { t } = useTranslation();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const attendances = useSelector((state) => selectCountedInPeriod(state, season));
  const totals = useSelector((state) => selectPeriodTotals(state, season));
  const comparison = useSelector((state) => selectTeamComparison(state, season));
  const streaks = useSelector((state) => selectStreaks(state, season));
  const biggestWin = useSelector((state) => selectBiggestWin(state, season));
  const [latestAttendance] = attendances;

  return (
    <Screen>
      <PeriodHeader title={t('stats.performance')} season={season} />
      {latestAttendance ? (
        <ScrollContent>
          <Section icon="scale-balance" title={t('stats.teamComparison')}>
            {comparison ? (
              <TeamComparisonCard
                team={getFixtureTeam(latestAttendance.fixture, latestAttendance.cheeredTeamId)}
                totals={totals}
                comparison={comparison}
              />
            ) : (
              <Card>
                <LoadFailedState
                  title={t('stats.teamResultsMissing')}
                  isRetrying={isRefreshing}
                  onRetry={handleRefresh}
                />
              </Card>
            )}
          </Section>
          <Section icon="fire" title={t('stats.streaks')}>
            <StreakList attendances={attendances} streaks={streaks} />
          </Section>
          {biggestWin && (
            <Section
              icon="trophy"
              title={t('stats.biggestWin')}
              action={season === null && <Badge label={biggestWin.fixture.season} />}
            >
              <AttendanceRow attendance={biggestWin} />
            </Section>
          )}
        </ScrollContent>
      ) : (
        <NoResultsState />
      )}
    </Screen>
  );
};

export default PerformanceScreen;
