import { getSeasonOfDate } from '@buzzerlog/common/season';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import { useLocalization } from '../../../i18n/useLocalization';
import DateStrip from '../../fixture/components/DateStrip';
import LeagueDatePicker from '../../fixture/components/LeagueDatePicker';
import SeasonGate from '../../fixture/components/SeasonGate';
import { selectLatestGameDate } from '../../fixture/fixtureSelectors';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import BulkEntryButton from '../components/BulkEntryButton';
import DayFixtureList from '../components/DayFixtureList';

const FixturePickerScreen = ({ navigation }) => {
  const { t, formatDate } = useLocalization();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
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
    <Screen footer={<BulkEntryButton />}>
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
        <SeasonGate season={getSeasonOfDate(selectedDate)}>
          <DayFixtureList
            date={selectedDate}
            onSelect={(fixtureId) => navigation.navigate('AttendanceForm', { fixtureId })}
          />
        </SeasonGate>
      </ScrollContent>
      {isCalendarOpen && (
        <LeagueDatePicker
          date={selectedDate}
          onConfirm={handleCalendarConfirm}
          onCancel={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
};

export default FixturePickerScreen;
