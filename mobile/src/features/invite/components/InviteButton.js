import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { selectIsRankingOn } from '../../auth/authSlice';
import JoinRankingSheet from '../../ranking/components/JoinRankingSheet';

const InviteButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRankingOn = useSelector(selectIsRankingOn);
  const [isJoining, setIsJoining] = useState(false);

  const openPicker = () => navigation.navigate('InviteFixturePicker');

  return (
    <>
      <Button
        variant={isRankingOn ? 'primary' : 'secondary'}
        icon="account-plus"
        label={t('invite.inviteToGame')}
        onPress={isRankingOn ? openPicker : () => setIsJoining(true)}
      />
      {isJoining && <JoinRankingSheet onJoined={openPicker} onClose={() => setIsJoining(false)} />}
    </>
  );
};

export default InviteButton;
