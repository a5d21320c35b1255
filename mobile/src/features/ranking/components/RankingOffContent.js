import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ScrollContent from '../../../components/ScrollContent';
import { selectIsDeletionPending } from '../profileSelectors';
import JoinRankingSheet from './JoinRankingSheet';
import RankingIntro from './RankingIntro';

const RankingOffContent = () => {
  const { t } = useTranslation();
  const isDeletionPending = useSelector(selectIsDeletionPending);
  const [isJoining, setIsJoining] = useState(false);

  return (
    <>
      <ScrollContent>
        {isDeletionPending && <Banner tone="info" message={t('ranking.deletionPending')} />}
        <RankingIntro title={t('ranking.offTitle')} message={t('ranking.offMessage')} />
        <Button
          variant="secondary"
          icon="podium"
          label={t('ranking.join')}
          onPress={() => setIsJoining(true)}
        />
      </ScrollContent>
      {isJoining && <JoinRankingSheet onClose={() => setIsJoining(false)} />}
    </>
  );
};

export default RankingOffContent;
