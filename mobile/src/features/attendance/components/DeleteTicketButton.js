import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { deleteAttendance } from '../attendanceThunks';

const DeleteTicketButton = ({ attendanceId, style }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatchWrite = useWriteDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDelete = async () => {
    setIsConfirming(false);
    if (await dispatchWrite(deleteAttendance(attendanceId))) {
      closeScreen();
    }
  };

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('ticket.deleteTitle')}
          message={t('ticket.deleteMessage')}
          confirmLabel={t('ticket.deleteConfirm')}
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteTicketButton;
