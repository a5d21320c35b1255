import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import JoinRankingSheet from './JoinRankingSheet';

const JoinRankingButton = () => {
  const { t } = useTranslation();
  const [isJoining, setIsJoining] = useState(false);
  return (
    <>
      <Button icon="podium" label={t('ranking.join')} onPress={() => setIsJoining(true)} />
      {isJoining && <JoinRankingSheet onClose={() => setIsJoining(false)} />}
    </>
  );
};

export default JoinRankingButton;
