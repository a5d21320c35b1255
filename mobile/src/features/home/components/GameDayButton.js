import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { useSnackbar } from '../../../components/SnackbarContext';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { selectAttendancesByFixtureId } from '../../attendance/attendanceSelectors';
import { deleteFixtureAttendance, logMyTeamFixtures } from '../../attendance/attendanceThunks';
import { selectTodayFixture } from '../../fixture/fixtureSelectors';

/** On my team's game day, saves the ticket in one tap and then leads to its form. */
const GameDayButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchWrite = useWriteDispatch();
  const showSnackbar = useSnackbar();
  const fixture = useSelector(selectTodayFixture);
  const isLogged = useSelector(selectAttendancesByFixtureId).has(fixture?.id);

  const handleCheckIn = async () => {
    if (await dispatchWrite(logMyTeamFixtures([fixture]))) {
      showSnackbar(t('home.checkedIn'), {
        label: t('common.undo'),
        onPress: () => dispatchWrite(deleteFixtureAttendance(fixture.id)),
      });
    }
  };

  if (!fixture) {
    return null;
  }
  if (isLogged) {
    return (
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('home.addDetails')}
        onPress={() => navigation.navigate('AttendanceForm', { fixtureId: fixture.id })}
      />
    );
  }
  return (
    <Button
      icon="map-marker-check"
      label={t(fixture.status === 'final' ? 'home.checkInAfterGame' : 'home.checkIn')}
      onPress={handleCheckIn}
    />
  );
};

export default GameDayButton;
