import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import BulkEntryButton from '../../attendance/components/BulkEntryButton';

const NoResultsState = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chart-bar"
      title={t('stats.noResultsTitle')}
      message={t('stats.tooFewGamesMessage')}
    >
      <BulkEntryButton />
    </EmptyState>
  );
};

export default NoResultsState;
