import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import BulkEntryButton from './BulkEntryButton';

const NoRecordsState = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="ticket-outline"
      title={t('attendance.emptyTitle')}
      message={t('attendance.emptyMessage')}
    >
      <BulkEntryButton />
    </EmptyState>
  );
};

export default NoRecordsState;
