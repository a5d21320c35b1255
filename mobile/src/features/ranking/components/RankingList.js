import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import { spacing } from '../../../theme/theme';
import { selectSignedInUserId } from '../../auth/authSlice';
import PasteLinkButton from '../../invite/components/PasteLinkButton';
import FriendSheet from './FriendSheet';
import GreyedOut from './GreyedOut';
import Podium from './Podium';
import PodiumEntry from './PodiumEntry';
import RankingRow from './RankingRow';
import TotalsConflictPrompt from './TotalsConflictPrompt';

const PODIUM_SIZE = 3;

const RankingList = ({ rows, isStale, isRefreshing, onRefresh }) => {
  const { t } = useTranslation();
  const userId = useSelector(selectSignedInUserId);
  const [selectedFriend, setSelectedFriend] = useState(null);
  const hasPodium = rows.filter(({ rank }) => rank !== null).length >= PODIUM_SIZE;

  const getRowProps = (row) => {
    const isOwn = row.userId === userId;
    return { row, isOwn, onPress: isOwn ? undefined : () => setSelectedFriend(row) };
  };

  const header = (
    <View style={styles.header}>
      {isStale && <Banner tone="info" message={t('ranking.stale')} />}
      <TotalsConflictPrompt />
      {hasPodium && (
        <GreyedOut isActive={isStale}>
          <Podium renderStep={(index) => <PodiumEntry {...getRowProps(rows[index])} />} />
        </GreyedOut>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        data={hasPodium ? rows.slice(PODIUM_SIZE) : rows}
        keyExtractor={(row) => row.userId}
        renderItem={({ item }) => (
          <GreyedOut isActive={isStale}>
            <RankingRow {...getRowProps(item)} />
          </GreyedOut>
        )}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={
          rows.length === 1 && (
            <EmptyState
              icon="account-multiple-plus"
              title={t('ranking.noFriendsTitle')}
              message={t('ranking.noFriendsMessage')}
            >
              <PasteLinkButton />
            </EmptyState>
          )
        }
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
      />
      {selectedFriend && (
        <FriendSheet friend={selectedFriend} onClose={() => setSelectedFriend(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  header: { gap: spacing.md },
});

export default RankingList;
