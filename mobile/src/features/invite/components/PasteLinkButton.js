import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import TextButton from '../../../components/TextButton';
import PasteLinkSheet from './PasteLinkSheet';

const PasteLinkButton = ({ isIconOnly = false }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const handleOpen = () => setIsOpen(true);

  return (
    <>
      {isIconOnly ? (
        <IconButton icon="link-variant" label={t('invite.pasteTitle')} onPress={handleOpen} />
      ) : (
        <TextButton
          label={t('invite.pastePrompt')}
          trailingIcon="chevron-right"
          onPress={handleOpen}
        />
      )}
      {isOpen && <PasteLinkSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default PasteLinkButton;
