import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../store/ServicesContext';

const STEPS_KEY =
  Platform.OS === 'android' ? 'share.permissionSteps.android' : 'share.permissionSteps.ios';

const PhotoPermissionSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const footer = (
    <Button
      icon="cog-outline"
      label={t('share.openSettings')}
      onPress={() => systemSettings.openAppSettings()}
    />
  );

  return (
    <Sheet title={t('share.permissionTitle')} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{t(STEPS_KEY)}</AppText>
    </Sheet>
  );
};

export default PhotoPermissionSheet;
