import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { selectPendingInviteToken } from '../inviteSlice';

const PendingInviteBanner = () => {
  const { t } = useTranslation();
  const hasPendingInvite = useSelector(selectPendingInviteToken) !== null;
  return hasPendingInvite && <Banner tone="info" message={t('invite.afterOnboarding')} />;
};

export default PendingInviteBanner;
