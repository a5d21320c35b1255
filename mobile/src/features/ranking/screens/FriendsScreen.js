import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import TabHeader from '../../../navigation/TabHeader';
import { selectHasSessionExpired, selectIsRankingOn, selectIsSignedIn } from '../../auth/authSlice';
import InviteButton from '../../invite/components/InviteButton';
import PasteLinkButton from '../../invite/components/PasteLinkButton';
import JoinRankingButton from '../components/JoinRankingButton';
import RankingContent from '../components/RankingContent';
import RankingIntro from '../components/RankingIntro';
import RankingOffContent from '../components/RankingOffContent';

const FriendsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isRankingOn = useSelector(selectIsRankingOn);
  const hasSessionExpired = useSelector(selectHasSessionExpired);

  const footer = isSignedIn ? (
    <>
      <InviteButton />
      {!isRankingOn && <JoinRankingButton />}
    </>
  ) : (
    <Button
      icon="login"
      label={t('ranking.signIn')}
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  return (
    <Screen footer={footer}>
      <TabHeader title={t('ranking.title')}>
        <PasteLinkButton isIconOnly />
      </TabHeader>
      {!isSignedIn && (
        <ScrollContent>
          {hasSessionExpired && <Banner tone="info" message={t('apiError.UNAUTHORIZED')} />}
          <RankingIntro
            title={t('ranking.signedOutTitle')}
            message={t('ranking.signedOutMessage')}
          />
          <PasteLinkButton />
        </ScrollContent>
      )}
      {isSignedIn && (isRankingOn ? <RankingContent /> : <RankingOffContent />)}
    </Screen>
  );
};

export default FriendsScreen;
