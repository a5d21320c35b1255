import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import ProfileCard from '../../../components/ProfileCard';
import { selectAccount } from '../authSlice';

/** The signed-in user, or the way to sign in. */
const AccountCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);

  return (
    <ProfileCard
      leading={<Avatar nickname={account?.nickname} size={52} hasRing={account !== null} />}
      onPress={account ? undefined : () => navigation.navigate('SignIn')}
    >
      <AppText variant="heading">
        {account ? (account.nickname ?? t('auth.signedIn')) : t('auth.signIn')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {account?.email ?? t('auth.signInBenefit')}
      </AppText>
    </ProfileCard>
  );
};

export default AccountCard;
