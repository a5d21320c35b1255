import { getSeasonOfDate } from '@buzzerlog/common/season';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import ChoiceChips from '../../../components/ChoiceChips';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { selectToday } from '../../../store/lifecycleSlice';
import { spacing } from '../../../theme/theme';
import FixtureCard from '../../fixture/components/FixtureCard';
import SeasonGate from '../../fixture/components/SeasonGate';
import {
  selectUpcomingFixtures,
  selectUpcomingMyTeamFixtures,
} from '../../fixture/fixtureSelectors';
import { formatDayCount } from '../../fixture/fixtureText';

const InviteFixturePickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const leagueFixtures = useSelector(selectUpcomingFixtures);
  const myTeamFixtures = useSelector(selectUpcomingMyTeamFixtures);
  const [scope, setScope] = useState('myTeam');
  const hasMyTeamFixtures = myTeamFixtures.length > 0;

  const scopeChips = (
    <ChoiceChips
      label={t('invite.pickGame')}
      options={[
        { value: 'myTeam', label: t('settings.myTeam') },
        { value: 'league', label: t('invite.allGames') },
      ]}
      value={scope}
      onChange={setScope}
    />
  );

  return (
    <Screen>
      <StackHeader title={t('invite.pickGame')} />
      <SeasonGate season={getSeasonOfDate(today)}>
        <FlatList
          data={scope === 'myTeam' && hasMyTeamFixtures ? myTeamFixtures : leagueFixtures}
          renderItem={({ item: fixture }) => (
            <FixtureCard
              fixture={fixture}
              badge={{ label: formatDayCount(today, fixture.date) }}
              onPress={() => navigation.navigate('InviteLink', { fixtureId: fixture.id })}
            />
          )}
          ListHeaderComponent={hasMyTeamFixtures && scopeChips}
          ListEmptyComponent={
            <EmptyState
              icon="calendar-blank-outline"
              title={t('invite.noGamesTitle')}
              message={t('invite.noGamesMessage')}
            >
              <Button
                label={t('invite.inviteWithoutGame')}
                onPress={() => navigation.navigate('InviteLink', {})}
              />
            </EmptyState>
          }
          contentContainerStyle={styles.list}
        />
      </SeasonGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.gutter, paddingTop: 0 },
});

export default InviteFixturePickerScreen;
