import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import ChoiceChips from '../../../components/ChoiceChips';
import Section from '../../../components/Section';
import Sheet from '../../../components/Sheet';
import { useLocalization } from '../../../i18n/useLocalization';
import { selectArenaFixtures, selectAttendedSeasons } from '../attendanceSelectors';

const RecordFilterSheet = ({ filters, onChange, onClose }) => {
  const { t, getLocalizedField } = useLocalization();
  const seasonOptions = [
    { value: null, label: t('records.allSeasons') },
    ...useSelector(selectAttendedSeasons).map((season) => ({ value: season, label: season })),
  ];
  const arenaOptions = [
    { value: null, label: t('records.allArenas') },
    ...useSelector(selectArenaFixtures).map((fixture) => ({
      value: fixture.arenaId,
      label: getLocalizedField(fixture, 'arena'),
    })),
  ];

  return (
    <Sheet
      title={t('records.filters')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Section icon="calendar-month" title={t('records.season')}>
        <ChoiceChips
          label={t('records.season')}
          options={seasonOptions}
          value={filters.season}
          onChange={(season) => onChange({ season })}
        />
      </Section>
      <Section icon="stadium-variant" title={t('records.arena')}>
        <ChoiceChips
          label={t('records.arena')}
          options={arenaOptions}
          value={filters.arenaId}
          onChange={(arenaId) => onChange({ arenaId })}
        />
      </Section>
    </Sheet>
  );
};

export default RecordFilterSheet;
