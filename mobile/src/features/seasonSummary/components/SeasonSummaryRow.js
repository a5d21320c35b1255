import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';

const SeasonSummaryRow = ({ season }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="star-shooting"
      label={t('seasonSummary.title')}
      description={t('seasonSummary.hint', { season })}
      onPress={() => navigation.navigate('SeasonSummary', { season })}
    />
  );
};

export default SeasonSummaryRow;
