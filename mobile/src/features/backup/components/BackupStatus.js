import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import StatusCard from './StatusCard';

/** Shows the `outcome` of the latest backup or restore, or else what a backup is for. */
const BackupStatus = ({ outcome, hasRecords }) => {
  const { t } = useTranslation();

  if (!outcome || outcome.status === 'cancelled') {
    const section = hasRecords ? 'backup.saveIntro' : 'backup.restoreIntro';
    return (
      <EmptyState
        icon="folder-zip"
        title={t(`${section}.title`)}
        message={t(`${section}.message`)}
      />
    );
  }

  const { status, summary } = outcome;
  return (
    <>
      <StatusCard
        icon="check-bold"
        title={t(`backup.${status}.title`, { count: summary?.savedCount })}
        message={t(`backup.${status}.message`, summary)}
      />
      {summary?.omittedCount > 0 && (
        <Banner message={t('backup.saved.omitted', { count: summary.omittedCount })} />
      )}
      {summary?.omittedPhotoCount > 0 && (
        <Banner message={t('backup.saved.omittedPhotos', { count: summary.omittedPhotoCount })} />
      )}
    </>
  );
};

export default BackupStatus;
