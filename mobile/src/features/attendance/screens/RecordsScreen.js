import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import TabHeader from '../../../navigation/TabHeader';
import { selectAttendances } from '../attendanceSelectors';
import ActiveFilterChips from '../components/ActiveFilterChips';
import AddGameButton from '../components/AddGameButton';
import AttendanceList from '../components/AttendanceList';
import NoRecordsState from '../components/NoRecordsState';
import RecordFilterSheet from '../components/RecordFilterSheet';
import RecordSearchField from '../components/RecordSearchField';
import ResultTabs from '../components/ResultTabs';
import { EMPTY_FILTERS, filterAttendances } from '../recordFilters';
import { selectSearchResults } from '../recordSearch';

const RecordsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hasRecords = useSelector(selectAttendances).length > 0;
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [query, setQuery] = useState('');
  const searchResults = useSelector((state) => selectSearchResults(state, query));
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const anyResultAttendances = useMemo(
    () => filterAttendances(searchResults, { ...filters, result: null }),
    [searchResults, filters],
  );
  const visibleAttendances = useMemo(
    () => filterAttendances(anyResultAttendances, { ...EMPTY_FILTERS, result: filters.result }),
    [anyResultAttendances, filters.result],
  );

  const handleFilterChange = (changes) => setFilters({ ...filters, ...changes });

  const handleClear = () => {
    setFilters(EMPTY_FILTERS);
    setQuery('');
  };

  const noMatchState = (
    <EmptyState icon="filter-off-outline" title={t('records.noMatchTitle')}>
      <Button variant="secondary" label={t('records.clearFilters')} onPress={handleClear} />
    </EmptyState>
  );

  return (
    <Screen footer={<AddGameButton />}>
      <TabHeader title={t('records.title')}>
        <IconButton
          icon="calendar-month-outline"
          label={t('calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
        {hasRecords && (
          <IconButton
            icon="tune-variant"
            label={t('records.filters')}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        )}
      </TabHeader>
      {hasRecords && (
        <>
          <RecordSearchField query={query} onChange={setQuery} />
          <ResultTabs
            attendances={anyResultAttendances}
            result={filters.result}
            onChange={(result) => handleFilterChange({ result })}
          />
        </>
      )}
      <AttendanceList
        attendances={visibleAttendances}
        header={<ActiveFilterChips filters={filters} onChange={handleFilterChange} />}
        emptyState={hasRecords ? noMatchState : <NoRecordsState />}
      />
      {isFilterSheetOpen && (
        <RecordFilterSheet
          filters={filters}
          onChange={handleFilterChange}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
};

export default RecordsScreen;
