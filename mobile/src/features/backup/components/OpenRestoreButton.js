import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

const OpenRestoreButton = ({ variant }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="backup-restore"
      label={t('backup.openRestore')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
};

export default OpenRestoreButton;
