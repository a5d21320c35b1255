import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ListGroup from '../../../components/ListGroup';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { selectAttendances } from '../../attendance/attendanceSelectors';
import { listPhotoPaths } from '../format/manifest';
import BackupStatus from './BackupStatus';
import CountRow from './CountRow';

const BackupOverview = ({ outcome, errorReason, onSave, onRestore }) => {
  const { t } = useTranslation();
  const attendances = useSelector(selectAttendances);
  const hasRecords = attendances.length > 0;
  const photoCount = listPhotoPaths(attendances).length;
  const stickerCount = attendances.reduce((sum, { stickers }) => sum + stickers.length, 0);

  const footer = (
    <>
      <Button
        variant={hasRecords ? 'secondary' : 'primary'}
        icon="backup-restore"
        label={t('backup.restore')}
        onPress={onRestore}
      />
      {hasRecords && <Button icon="tray-arrow-down" label={t('backup.save')} onPress={onSave} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('backup.title')} />
      <ScrollContent>
        {errorReason && <Banner message={t(`backup.error.${errorReason}`)} />}
        <BackupStatus outcome={outcome} hasRecords={hasRecords} />
        {hasRecords && (
          <>
            <ListGroup title={t('backup.contents.title')}>
              <CountRow
                icon="ticket"
                label={t('backup.contents.tickets')}
                count={attendances.length}
              />
              <CountRow icon="image" label={t('backup.contents.photos')} count={photoCount} />
              <CountRow
                icon="sticker-emoji"
                label={t('backup.contents.stickers')}
                count={stickerCount}
              />
            </ListGroup>
            <AppText variant="caption" color="textSecondary">
              {t('backup.privacyNote')}
            </AppText>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default BackupOverview;
