import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useSnackbar } from '../../../components/SnackbarContext';
import { useServices } from '../../../store/ServicesContext';
import { useImageCapture } from '../useImageCapture';

/** Opens the system share sheet with `image`, as `useImageCapture` describes it. */
const ShareImageButton = ({ image, style }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const { captureImage, captureHost } = useImageCapture(image);
  const [isSharing, setIsSharing] = useState(false);

  const handleShare = async () => {
    setIsSharing(true);
    try {
      await captureImage(sharing.shareImage);
    } catch {
      showSnackbar(t('share.shareFailed'));
    }
    setIsSharing(false);
  };

  return (
    <>
      <Button
        icon="share-variant"
        label={t('share.shareImage')}
        isBusy={isSharing}
        onPress={handleShare}
        style={style}
      />
      {captureHost}
    </>
  );
};

export default ShareImageButton;
