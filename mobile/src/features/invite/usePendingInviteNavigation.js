import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectPendingInviteToken } from './inviteSlice';

/** Opens the landing screen for the pending invite. The tabs call it, so onboarding comes first. */
export const usePendingInviteNavigation = () => {
  const navigation = useNavigation();
  const inviteToken = useSelector(selectPendingInviteToken);

  useEffect(() => {
    if (inviteToken !== null) {
      navigation.navigate('InviteLanding', { inviteToken }, { pop: true });
    }
  }, [inviteToken, navigation]);
};
