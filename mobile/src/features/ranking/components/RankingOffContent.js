import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import ScrollContent from '../../../components/ScrollContent';
import { selectIsDeletionPending } from '../profileSelectors';
import RankingIntro from './RankingIntro';

const RankingOffContent = () => {
  const { t } = useTranslation();
  const isDeletionPending = useSelector(selectIsDeletionPending);

  return (
    <ScrollContent>
      {isDeletionPending && <Banner tone="info" message={t('ranking.deletionPending')} />}
      <RankingIntro title={t('ranking.offTitle')} message={t('ranking.offMessage')} />
    </ScrollContent>
  );
};

export default RankingOffContent;
