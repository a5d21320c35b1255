import { getSeasonOfDate } from '@buzzerlog/common/season';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import ChoiceChips from '../../../components/ChoiceChips';
import DiscardGuard from '../../../components/DiscardGuard';
import Screen from '../../../components/Screen';
import { useSnackbar } from '../../../components/SnackbarContext';
import StackHeader from '../../../components/StackHeader';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import SeasonGate from '../../fixture/components/SeasonGate';
import { selectLatestGameDate, selectMyTeamFixturesToDate } from '../../fixture/fixtureSelectors';
import { selectSeasonIndex } from '../../fixture/fixtureSlice';
import { logMyTeamFixtures } from '../attendanceThunks';
import BulkEntryList from '../components/BulkEntryList';

const BulkEntryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const showSnackbar = useSnackbar();
  const fixtures = useSelector(selectMyTeamFixturesToDate);
  const seasonOptions = useSelector(selectSeasonIndex).map((entry) => ({
    value: entry.season,
    label: entry.season,
  }));
  const [season, setSeason] = useState(getSeasonOfDate(useSelector(selectLatestGameDate)));
  // The selection spans seasons, so one Save covers them all.
  const [selectedIds, setSelectedIds] = useState([]);
  const [isSaved, setIsSaved] = useState(false);
  const count = selectedIds.length;

  useEffect(() => {
    if (isSaved) {
      navigation.popTo('Tabs', { screen: 'Records' });
    }
  }, [isSaved, navigation]);

  const handleToggle = useCallback((ids, isSelected) => {
    setSelectedIds((currentIds) => {
      const otherIds = currentIds.filter((id) => !ids.includes(id));
      return isSelected ? [...otherIds, ...ids] : otherIds;
    });
  }, []);

  const handleSave = async () => {
    const selectedFixtures = fixtures.filter(({ id }) => selectedIds.includes(id));
    if (await dispatchWrite(logMyTeamFixtures(selectedFixtures))) {
      showSnackbar(t('bulkEntry.saved', { count }));
      setIsSaved(true);
    }
  };

  return (
    <Screen
      footer={
        <Button
          label={count === 0 ? t('common.save') : t('bulkEntry.save', { count })}
          isDisabled={count === 0}
          onPress={handleSave}
        />
      }
    >
      <StackHeader title={t('bulkEntry.title')} />
      <ChoiceChips
        isScrollable
        label={t('records.season')}
        options={seasonOptions}
        value={season}
        onChange={setSeason}
      />
      <SeasonGate season={season}>
        <BulkEntryList
          key={season}
          fixtures={fixtures.filter((fixture) => fixture.season === season)}
          selectedIds={selectedIds}
          onToggle={handleToggle}
        />
      </SeasonGate>
      <DiscardGuard hasChanges={count > 0 && !isSaved} />
    </Screen>
  );
};

export default BulkEntryScreen;
