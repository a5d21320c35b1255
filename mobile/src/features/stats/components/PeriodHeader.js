import { useTranslation } from 'react-i18next';
import StackHeader from '../../../components/StackHeader';

/** The header of a screen below Stats. It names `season`, which is null for all time. */
const PeriodHeader = ({ title, season }) => {
  const { t } = useTranslation();
  return <StackHeader title={title} subtitle={season ?? t('records.allSeasons')} />;
};

export default PeriodHeader;
