import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../store/ServicesContext';
import { selectAttendancesByFixtureId } from '../attendance/attendanceSelectors';
import { selectFixturesById } from '../fixture/fixtureSelectors';

/** Opens a pressed result's ticket, or its Add game form. The tabs call it once they are shown. */
export const useResultNavigation = () => {
  const navigation = useNavigation();
  const store = useStore();
  const { notifications } = useServices();

  useEffect(
    () =>
      // `push`, because `navigate` would give an open form the id of another game.
      notifications.subscribe((fixtureId) => {
        const attendance = selectAttendancesByFixtureId(store.getState()).get(fixtureId);
        if (attendance) {
          navigation.push('TicketDetail', { attendanceId: attendance.id });
        } else if (selectFixturesById(store.getState()).has(fixtureId)) {
          navigation.push('AttendanceForm', { fixtureId });
        }
      }),
    [navigation, notifications, store],
  );
};
