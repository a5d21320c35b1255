import { addDays, getKstDayStart, toKstDate } from '@buzzerlog/common/kstDate';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { appOpened, connectionChanged, dateChanged } from './lifecycleSlice';
import { useServices } from './ServicesContext';

/** Dispatches connection changes, app opens, and the new date at each KST midnight. */
export const useLifecycleEvents = () => {
  const dispatch = useDispatch();
  const { appState, clock, network } = useServices();

  useEffect(
    () => network.subscribe((isOnline) => dispatch(connectionChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(() => {
    let midnightTimer;
    const updateDate = () => {
      const now = clock.getNow();
      const today = toKstDate(now);
      dispatch(dateChanged(today));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateDate, getKstDayStart(addDays(today, 1)) - now);
    };
    const handleAppStateChange = (isActive) => {
      if (isActive) {
        updateDate();
        dispatch(appOpened());
      }
    };

    // iOS also renders the app when it launches it for a background task.
    handleAppStateChange(appState.isActive());
    const unsubscribe = appState.subscribe(handleAppStateChange);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [appState, clock, dispatch]);
};
