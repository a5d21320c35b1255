import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { findInviteToken } from '../inviteLink';
import { inviteOpened } from '../inviteSlice';

const PasteLinkSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inviteToken = findInviteToken(text);

  const handleOpen = () => {
    setIsSubmitted(true);
    if (inviteToken !== null) {
      onClose();
      dispatch(inviteOpened(inviteToken));
    }
  };

  return (
    <Sheet
      title={t('invite.pasteTitle')}
      footer={<Button label={t('invite.open')} onPress={handleOpen} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('invite.pasteMessage')}</AppText>
      <TextField
        autoFocus
        label={t('invite.link')}
        placeholder="https://…/invite/…"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        value={text}
        errorMessage={isSubmitted && inviteToken === null && t('invite.linkInvalid')}
        onChangeText={setText}
        onSubmitEditing={handleOpen}
      />
    </Sheet>
  );
};

export default PasteLinkSheet;
