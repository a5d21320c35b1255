import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import { useSnackbar } from '../../../components/SnackbarContext';
import { useLocalization } from '../../../i18n/useLocalization';
import { useServices } from '../../../store/ServicesContext';
import { selectNickname } from '../../auth/authSlice';
import { describeFixture } from '../../fixture/fixtureText';

/** `url` is undefined while the invite is being created, and `fixture` if it has no game. */
const ShareInviteButton = ({ url, fixture }) => {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const { sharing } = useServices();
  const showSnackbar = useSnackbar();
  const nickname = useSelector(selectNickname);

  const handleShare = async () => {
    const message = fixture
      ? t('invite.gameMessage', {
          nickname,
          game: describeFixture(fixture, localization),
          date: formatDate(fixture.date, 'short'),
        })
      : t('invite.friendMessage', { nickname });
    try {
      await sharing.shareText(`${message}\n${url}`);
    } catch {
      showSnackbar(t('invite.shareFailed'));
    }
  };

  return (
    <Button
      icon="share-variant"
      label={t('invite.share')}
      isDisabled={!url}
      onPress={handleShare}
    />
  );
};

export default ShareInviteButton;
