import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import OpenRestoreButton from '../../backup/components/OpenRestoreButton';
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
      <OpenRestoreButton variant="secondary" />
    </EmptyState>
  );
};

export default NoRecordsState;
