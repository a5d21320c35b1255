import { isTeamPlaying } from '@buzzerlog/common/gameResult';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import FixtureCard from '../../fixture/components/FixtureCard';
import { selectFixturesOnDate } from '../../fixture/fixtureSelectors';
import { selectMyTeamId } from '../../settings/settingsSlice';
import { selectAttendancesByFixtureId } from '../attendanceSelectors';

const DayFixtureList = ({ date, onSelect }) => {
  const { t } = useTranslation();
  const fixtures = useSelector((state) => selectFixturesOnDate(state, date));
  const attendancesByFixtureId = useSelector(selectAttendancesByFixtureId);
  const myTeamId = useSelector(selectMyTeamId);

  const getBadge = (fixture) => {
    if (attendancesByFixtureId.has(fixture.id)) {
      return { label: t('attendance.logged'), icon: 'check', tone: 'neutral' };
    }
    return isTeamPlaying(fixture, myTeamId) ? { label: t('settings.myTeam') } : undefined;
  };

  if (fixtures.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('attendance.noGamesTitle')}
        message={t('attendance.noGamesMessage')}
      />
    );
  }
  return fixtures.map((fixture) => (
    <FixtureCard
      key={fixture.id}
      fixture={fixture}
      badge={getBadge(fixture)}
      isDisabled={attendancesByFixtureId.has(fixture.id)}
      onPress={() => onSelect(fixture.id)}
    />
  ));
};

export default DayFixtureList;
