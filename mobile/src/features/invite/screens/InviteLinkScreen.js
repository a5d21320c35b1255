import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRequest } from '../../../api/useRequest';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useSnackbar } from '../../../components/SnackbarContext';
import StackHeader from '../../../components/StackHeader';
import { selectIsSignedIn } from '../../auth/authSlice';
import FixtureCard from '../../fixture/components/FixtureCard';
import { selectFixturesById } from '../../fixture/fixtureSelectors';
import InviteQrCard from '../components/InviteQrCard';
import ShareInviteButton from '../components/ShareInviteButton';
import { createInvite } from '../inviteThunks';

const InviteLinkScreen = ({ navigation, route }) => {
  const { fixtureId } = route.params;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isSignedIn = useSelector(selectIsSignedIn);
  const fixture = useSelector(selectFixturesById).get(fixtureId);
  const { result: invite, errorMessage, runRequest } = useRequest();

  useEffect(() => {
    if (isSignedIn) {
      runRequest(createInvite(fixtureId));
    } else {
      navigation.popToTop();
    }
  }, [fixtureId, isSignedIn, navigation, runRequest]);

  const handleNewLink = async () => {
    if (await runRequest(createInvite(fixtureId))) {
      showSnackbar(t('invite.newLinkReady'));
    }
  };

  const footer = errorMessage ? (
    <Button icon="refresh" label={t('common.retry')} onPress={handleNewLink} />
  ) : (
    <>
      <Button
        variant="secondary"
        icon="link-plus"
        label={t('invite.newLink')}
        isDisabled={!invite}
        onPress={handleNewLink}
      />
      <ShareInviteButton url={invite?.url} fixture={fixture} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('invite.link')} />
      <ScrollContent>
        {errorMessage ? <Banner message={errorMessage} /> : <InviteQrCard invite={invite} />}
        {fixture && <FixtureCard fixture={fixture} />}
      </ScrollContent>
    </Screen>
  );
};

export default InviteLinkScreen;
