import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import LoadingState from '../../../components/LoadingState';
import LoadFailedState from '../../fixture/components/LoadFailedState';
import TeamPicker from '../../fixture/components/TeamPicker';
import { selectRefreshError, selectTeams } from '../../fixture/fixtureSlice';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';

const LeagueTeamPicker = ({ selectedTeamId, onSelect }) => {
  const { t } = useTranslation();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const teams = useSelector(selectTeams);
  const hasRefreshFailed = useSelector(selectRefreshError) !== null;

  if (teams.length > 0) {
    return <TeamPicker teams={teams} selectedTeamId={selectedTeamId} onSelect={onSelect} />;
  }
  if (hasRefreshFailed) {
    return (
      <LoadFailedState
        title={t('fixture.teamsFailedTitle')}
        isRetrying={isRefreshing}
        onRetry={handleRefresh}
      />
    );
  }
  return <LoadingState />;
};

export default LeagueTeamPicker;
