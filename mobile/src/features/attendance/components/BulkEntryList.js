import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import ScrollContent from '../../../components/ScrollContent';
import { spacing } from '../../../theme/theme';
import { selectMyTeamId } from '../../settings/settingsSlice';
import { selectAttendancesByFixtureId } from '../attendanceSelectors';
import BulkEntryRow from './BulkEntryRow';

/** One season's checklist. `onToggle` receives fixture ids and whether they are now selected. */
const BulkEntryList = ({ fixtures, selectedIds, onToggle }) => {
  const { t } = useTranslation();
  const myTeamId = useSelector(selectMyTeamId);
  const attendancesByFixtureId = useSelector(selectAttendancesByFixtureId);
  const homeIds = fixtures
    .filter(({ id, homeTeamId }) => homeTeamId === myTeamId && !attendancesByFixtureId.has(id))
    .map(({ id }) => id);
  const areHomeGamesSelected = homeIds.every((id) => selectedIds.includes(id));

  const renderRow = (fixture) => (
    <BulkEntryRow
      key={fixture.id}
      fixture={fixture}
      myTeamId={myTeamId}
      isSelected={selectedIds.includes(fixture.id)}
      isLogged={attendancesByFixtureId.has(fixture.id)}
      onToggle={onToggle}
    />
  );

  const header = (
    <View style={styles.header}>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {t('bulkEntry.hint')}
      </AppText>
      {homeIds.length > 0 && (
        <Chip
          role="checkbox"
          label={t('bulkEntry.allHomeGames')}
          isSelected={areHomeGamesSelected}
          onPress={() => onToggle(homeIds, !areHomeGamesSelected)}
        />
      )}
    </View>
  );

  if (fixtures.length === 0) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('bulkEntry.noGamesTitle')}
        message={t('bulkEntry.noGamesMessage')}
      />
    );
  }
  return (
    <ScrollContent>
      <View style={styles.rows}>
        {header}
        {fixtures.map(renderRow)}
      </View>
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1 },
});

export default BulkEntryList;
