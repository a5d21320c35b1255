import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { selectIsDeletionPending } from '../../ranking/profileSelectors';
import { selectIsRankingOn, selectIsSignedIn } from '../authSlice';
import { deleteAccount, signOut } from '../authThunks';
import AccountActionRow from './AccountActionRow';

const AccountSettings = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isRankingOn = useSelector(selectIsRankingOn);
  const isDeletionPending = useSelector(selectIsDeletionPending);

  return (
    <ListGroup title={t('auth.account')}>
      <ListRow
        icon="shield-lock"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      {isSignedIn && (
        <AccountActionRow
          icon="logout"
          label={t('auth.signOut.label')}
          dialog={{
            title: t('auth.signOut.title'),
            message: t(isRankingOn ? 'auth.signOut.rankingMessage' : 'auth.signOut.message'),
            confirmLabel: t('auth.signOut.confirm'),
          }}
          successMessage={t('auth.signOut.success')}
          failureMessage={t(
            isDeletionPending ? 'auth.signOut.deletionFailure' : 'auth.signOut.failure',
          )}
          createThunk={signOut}
        />
      )}
      {isSignedIn && (
        <AccountActionRow
          icon="account-remove-outline"
          label={t('auth.deletion.label')}
          dialog={{
            title: t('auth.deletion.title'),
            message: t('auth.deletion.message'),
            confirmLabel: t('auth.deletion.confirm'),
          }}
          successMessage={t('auth.deletion.success')}
          failureMessage={t('auth.deletion.failure')}
          createThunk={deleteAccount}
        />
      )}
    </ListGroup>
  );
};

export default AccountSettings;
