import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';

const AddGameButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('attendance.addGame')}
      onPress={() => navigation.navigate('FixturePicker')}
    />
  );
};

export default AddGameButton;
