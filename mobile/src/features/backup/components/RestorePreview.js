import { toKstDate } from '@buzzerlog/common/kstDate';
import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { useLocalization } from '../../../i18n/useLocalization';
import CountRow from './CountRow';
import StatusCard from './StatusCard';

const ICONS_BY_FIELD = {
  addedCount: 'ticket',
  updatedCount: 'update',
  keptCount: 'check',
  photoCount: 'image',
  tagCount: 'tag-multiple',
};

const RestorePreview = ({ summary, onConfirm, onCancel }) => {
  const { t, formatDate } = useLocalization();
  const date = formatDate(toKstDate(Date.parse(summary.createdAt)), 'full');

  const footer = (
    <>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      <Button icon="backup-restore" label={t('backup.preview.confirm')} onPress={onConfirm} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('backup.preview.title')} />
      <ScrollContent>
        <StatusCard
          icon="folder-zip"
          title={t('backup.preview.savedOn', { date })}
          message={t('backup.preview.message')}
        />
        <ListGroup>
          {Object.entries(ICONS_BY_FIELD).map(([field, icon]) => (
            <CountRow
              key={field}
              icon={icon}
              label={t(`backup.preview.${field}`)}
              count={summary[field]}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
};

export default RestorePreview;
