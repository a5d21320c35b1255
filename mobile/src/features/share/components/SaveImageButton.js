import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useSnackbar } from '../../../components/SnackbarContext';
import { useServices } from '../../../store/ServicesContext';
import { useImageCapture } from '../useImageCapture';
import PhotoPermissionSheet from './PhotoPermissionSheet';

/** Adds `image`, as `useImageCapture` describes it, to the photo library. */
const SaveImageButton = ({ image, style }) => {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const showSnackbar = useSnackbar();
  const { captureImage, captureHost } = useImageCapture(image);
  const [isSaving, setIsSaving] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const handleSave = async () => {
    setIsSaving(true);
    try {
      if (await photoLibrary.requestAddPermission()) {
        await captureImage(photoLibrary.addPhoto);
        showSnackbar(t('share.saved'));
      } else {
        setIsPermissionDenied(true);
      }
    } catch {
      showSnackbar(t('share.saveFailed'));
    }
    setIsSaving(false);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('share.save')}
        isBusy={isSaving}
        onPress={handleSave}
        style={style}
      />
      {captureHost}
      {isPermissionDenied && <PhotoPermissionSheet onClose={() => setIsPermissionDenied(false)} />}
    </>
  );
};

export default SaveImageButton;
