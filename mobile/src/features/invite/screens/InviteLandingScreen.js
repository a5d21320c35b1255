import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import ReceivedInvite from '../components/ReceivedInvite';
import { inviteClosed } from '../inviteSlice';

const InviteLandingScreen = ({ navigation, route }) => {
  const { inviteToken } = route.params;
  const dispatch = useDispatch();

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(inviteClosed())),
    [dispatch, navigation],
  );

  const handleClose = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Friends' }),
    [navigation],
  );

  // The key discards the previous invite's state when another link opens on this screen.
  return <ReceivedInvite key={inviteToken} inviteToken={inviteToken} onClose={handleClose} />;
};

export default InviteLandingScreen;
