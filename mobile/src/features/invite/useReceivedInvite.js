import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { useRequest } from '../../api/useRequest';
import { selectIsRankingOn, selectIsSignedIn } from '../auth/authSlice';
import { acceptInvite, fetchInvite } from './inviteThunks';

/** Loads an invite, and takes Accept through sign-in and ranking consent where they are missing. */
export const useReceivedInvite = (inviteToken) => {
  const navigation = useNavigation();
  const store = useStore();
  const { runRequest: runFetch, result: invite, ...fetchState } = useRequest();
  const { runRequest: runAccept, ...acceptState } = useRequest();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const [isAccepted, setIsAccepted] = useState(false);
  const isAwaitingSignInRef = useRef(false);

  const loadInvite = useCallback(() => runFetch(fetchInvite(inviteToken)), [inviteToken, runFetch]);

  const handleAccept = useCallback(async () => {
    if (!selectIsSignedIn(store.getState())) {
      isAwaitingSignInRef.current = true;
      navigation.navigate('SignIn');
    } else if (!selectIsRankingOn(store.getState())) {
      setIsAskingConsent(true);
    } else {
      setIsAccepted(await runAccept(acceptInvite(inviteToken)));
    }
  }, [inviteToken, navigation, runAccept, store]);

  // The invite is loaded again after sign-in, because the backend can now refuse it for this user.
  useFocusEffect(
    useCallback(() => {
      const shouldResume = isAwaitingSignInRef.current && selectIsSignedIn(store.getState());
      isAwaitingSignInRef.current = false;
      loadInvite().then(
        (isLoaded) => isLoaded && shouldResume && navigation.isFocused() && handleAccept(),
      );
    }, [handleAccept, loadInvite, navigation, store]),
  );

  return {
    invite,
    errorCode: fetchState.errorCode ?? acceptState.errorCode,
    loadErrorMessage: fetchState.errorMessage,
    acceptErrorMessage: acceptState.errorMessage,
    isAccepting: acceptState.isBusy,
    isAccepted,
    isAskingConsent,
    loadInvite,
    handleAccept,
    closeConsent: () => setIsAskingConsent(false),
  };
};
