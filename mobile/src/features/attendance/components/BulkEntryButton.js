import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

const BulkEntryButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="playlist-check"
      label={t('bulkEntry.title')}
      onPress={() => navigation.navigate('BulkEntry')}
    />
  );
};

export default BulkEntryButton;
