import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import LoadingState from '../../../components/LoadingState';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useSnackbar } from '../../../components/SnackbarContext';
import StackHeader from '../../../components/StackHeader';
import JoinRankingSheet from '../../ranking/components/JoinRankingSheet';
import { useReceivedInvite } from '../useReceivedInvite';
import InviteSummary from './InviteSummary';

const ICONS_BY_REFUSAL_CODE = {
  INVITE_NOT_FOUND: 'link-variant-off',
  INVITE_OWN: 'account-arrow-right',
  INVITE_USED: 'link-variant-off',
  INVITE_EXPIRED: 'clock-alert-outline',
  ALREADY_FRIENDS: 'account-multiple-check',
};

const ReceivedInvite = ({ inviteToken, onClose }) => {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const flow = useReceivedInvite(inviteToken);
  const { invite, errorCode, loadErrorMessage, acceptErrorMessage, isAccepted } = flow;

  useEffect(() => {
    if (isAccepted && invite) {
      showSnackbar(t('invite.accepted', { nickname: invite.senderNickname }));
      onClose();
    }
  }, [invite, isAccepted, onClose, showSnackbar, t]);

  if (errorCode in ICONS_BY_REFUSAL_CODE) {
    return (
      <Screen footer={<Button label={t('invite.goToFriends')} onPress={onClose} />}>
        <StackHeader title={t('invite.title')} />
        <ScrollContent>
          <EmptyState
            icon={ICONS_BY_REFUSAL_CODE[errorCode]}
            title={t(`invite.refusal.${errorCode}.title`)}
            message={t(`invite.refusal.${errorCode}.message`)}
          />
        </ScrollContent>
      </Screen>
    );
  }

  // Accept is not last, so that a second tap cannot land on the consent sheet's button.
  const footer = invite && (
    <>
      {acceptErrorMessage && <Banner message={acceptErrorMessage} />}
      <Button label={t('invite.accept')} isBusy={flow.isAccepting} onPress={flow.handleAccept} />
      <Button
        variant="secondary"
        label={t('invite.decline')}
        isDisabled={flow.isAccepting}
        onPress={onClose}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('invite.title')} />
      <ScrollContent>
        {invite && <InviteSummary invite={invite} />}
        {!invite && !loadErrorMessage && <LoadingState />}
        {loadErrorMessage && (
          <EmptyState
            icon="cloud-off-outline"
            title={t('invite.loadFailedTitle')}
            message={loadErrorMessage}
          >
            <Button icon="refresh" label={t('common.retry')} onPress={flow.loadInvite} />
          </EmptyState>
        )}
      </ScrollContent>
      {flow.isAskingConsent && (
        <JoinRankingSheet onJoined={flow.handleAccept} onClose={flow.closeConsent} />
      )}
    </Screen>
  );
};

export default ReceivedInvite;
