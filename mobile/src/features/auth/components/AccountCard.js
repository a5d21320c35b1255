import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { spacing } from '../../../theme/theme';
import Avatar from '../../ranking/components/Avatar';
import { selectAccount } from '../authSlice';

/** The signed-in user, or the way to sign in. */
const AccountCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useSelector(selectAccount);

  return (
    <Card onPress={account ? undefined : () => navigation.navigate('SignIn')} style={styles.card}>
      <Avatar nickname={account?.nickname} size={52} hasRing={account !== null} />
      <View style={styles.texts}>
        <AppText variant="heading">
          {account ? (account.nickname ?? t('auth.signedIn')) : t('auth.signIn')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {account?.email ?? t('auth.signInBenefit')}
        </AppText>
      </View>
      {!account && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default AccountCard;
