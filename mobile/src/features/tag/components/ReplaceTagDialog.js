import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog';

/** Confirms merging `tag` into `replacement`, or deleting it if `replacement` is null. */
const ReplaceTagDialog = ({ tag, replacement, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const keyPrefix = replacement ? 'tag.merge' : 'tag.delete';
  const names = { name: tag.name, replacementName: replacement?.name };
  return (
    <ConfirmDialog
      title={t(`${keyPrefix}.title`, names)}
      message={t(`${keyPrefix}.message`, names)}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
};

export default ReplaceTagDialog;
