import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import AddGameButton from '../../attendance/components/AddGameButton';
import BulkEntryButton from '../../attendance/components/BulkEntryButton';
import { MIN_CHARM_ADVANTAGE_POINTS, MIN_CHARM_GAME_COUNT } from '../luckyCharms';
import LuckyCharmCard from './LuckyCharmCard';

const LuckyCharmList = ({ charms, gameCount, onOpenTable }) => {
  const { t } = useTranslation();

  if (gameCount < MIN_CHARM_GAME_COUNT) {
    return (
      <Card>
        <EmptyState
          icon="clover-outline"
          title={t('stats.tooFewGamesTitle')}
          message={t('stats.tooFewGamesMessage')}
        >
          <AddGameButton />
          <BulkEntryButton />
        </EmptyState>
      </Card>
    );
  }
  if (charms.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="clover-outline"
          title={t('stats.noCharmTitle')}
          message={t('stats.noCharmMessage', {
            gameCount: MIN_CHARM_GAME_COUNT,
            points: MIN_CHARM_ADVANTAGE_POINTS,
          })}
        />
      </Card>
    );
  }
  return charms.map((charm) => (
    <LuckyCharmCard key={charm.kind} charm={charm} onPress={() => onOpenTable(charm.kind)} />
  ));
};

export default LuckyCharmList;
