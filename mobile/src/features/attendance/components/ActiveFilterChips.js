import { useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useLocalization } from '../../../i18n/useLocalization';
import { selectArenaFixtures } from '../attendanceSelectors';

/** The season and arena filters in effect. Pressing one clears it. */
const ActiveFilterChips = ({ filters, onChange }) => {
  const { t, getLocalizedField } = useLocalization();
  // Undefined once the arena's last record is deleted.
  const arenaFixture = useSelector(selectArenaFixtures).find(
    ({ arenaId }) => arenaId === filters.arenaId,
  );

  return (
    <ChipRow>
      {filters.season !== null && (
        <Chip
          isSelected
          role="button"
          trailingIcon="close"
          label={filters.season}
          onPress={() => onChange({ season: null })}
        />
      )}
      {filters.arenaId !== null && (
        <Chip
          isSelected
          role="button"
          trailingIcon="close"
          label={arenaFixture ? getLocalizedField(arenaFixture, 'arena') : t('records.arena')}
          onPress={() => onChange({ arenaId: null })}
        />
      )}
    </ChipRow>
  );
};

export default ActiveFilterChips;
