import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api/useRequest';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useSnackbar } from '../../../components/SnackbarContext';
import { removeFriend } from '../rankingThunks';
import RankingRow from './RankingRow';

/** A friend's row with Remove. It confirms in place, because a dialog would open under the sheet. */
const FriendSheet = ({ friend, onClose }) => {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { isBusy, errorMessage, runRequest } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleRemove = async () => {
    if (await runRequest(removeFriend(friend.userId))) {
      onClose();
      showSnackbar(t('ranking.removed', { nickname: friend.nickname }));
    }
  };

  const footer = isConfirming ? (
    <>
      <Button
        variant="destructive"
        label={t('ranking.removeConfirm')}
        isBusy={isBusy}
        onPress={handleRemove}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  ) : (
    <Button
      variant="destructive"
      icon="account-minus-outline"
      label={t('ranking.remove')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Sheet
      title={t(isConfirming ? 'ranking.removeTitle' : 'ranking.friend')}
      footer={footer}
      onClose={onClose}
    >
      <RankingRow row={friend} />
      {isConfirming && <AppText color="textSecondary">{t('ranking.removeMessage')}</AppText>}
      {errorMessage && <Banner message={errorMessage} />}
    </Sheet>
  );
};

export default FriendSheet;
