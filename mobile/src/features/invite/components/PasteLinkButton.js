import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import PasteLinkSheet from './PasteLinkSheet';

const PasteLinkButton = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="link-variant"
        label={t('invite.pasteTitle')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PasteLinkSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default PasteLinkButton;
