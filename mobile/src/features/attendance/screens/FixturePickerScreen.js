import { addDays } from '@buzzerlog/common/kstDate';
import { FIRST_SEASON, getSeasonStartDate } from '@buzzerlog/common/season';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import { useLocalization } from '../../../i18n/useLocalization';
import { selectToday } from '../../../store/lifecycleSlice';
import { useServices } from '../../../store/ServicesContext';
import DateStrip from '../../fixture/components/DateStrip';
import { selectLatestGameDate } from '../../fixture/fixtureSelectors';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import DayFixtureList from '../components/DayFixtureList';

const MAX_DAYS_AHEAD = 365;

const FixturePickerScreen = ({ navigation }) => {
  const { t, formatDate } = useLocalization();
  const { DatePicker } = useServices();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const today = useSelector(selectToday);
  const latestGameDate = useSelector(selectLatestGameDate);
  const [anchorDate, setAnchorDate] = useState(latestGameDate);
  const [selectedDate, setSelectedDate] = useState(latestGameDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  const handleCalendarConfirm = (date) => {
    setIsCalendarOpen(false);
    setAnchorDate(date);
    setSelectedDate(date);
  };

  return (
    <Screen>
      <StackHeader title={t('attendance.addGame')} />
      <DateStrip
        key={anchorDate}
        anchorDate={anchorDate}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      <ScrollContent
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
        }
      >
        <AppText role="heading" variant="heading">
          {formatDate(selectedDate, 'full')}
        </AppText>
        <DayFixtureList
          date={selectedDate}
          onSelect={(fixtureId) => navigation.navigate('AttendanceForm', { fixtureId })}
        />
      </ScrollContent>
      {isCalendarOpen && (
        <DatePicker
          date={selectedDate}
          minimumDate={getSeasonStartDate(FIRST_SEASON)}
          maximumDate={addDays(today, MAX_DAYS_AHEAD)}
          onConfirm={handleCalendarConfirm}
          onCancel={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
};

export default FixturePickerScreen;
