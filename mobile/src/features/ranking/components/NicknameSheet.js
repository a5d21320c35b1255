import { NICKNAME_RULE } from '@buzzerlog/common/text';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { object } from 'yup';
import { useRequest } from '../../../api/useRequest';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormTextField from '../../../components/FormTextField';
import Sheet from '../../../components/Sheet';
import { createTextSchema } from '../../../utils/textSchema';
import { selectNickname } from '../../auth/authSlice';

const nicknameFormSchema = object({ nickname: createTextSchema(NICKNAME_RULE) });

/** Dispatches `createThunk(nickname)`, then closes and calls the optional `onSaved`. */
const NicknameSheet = ({ title, message, submitLabel, createThunk, onSaved, onClose }) => {
  const { t } = useTranslation();
  const { isBusy, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nicknameFormSchema),
    defaultValues: { nickname: useSelector(selectNickname) ?? '' },
  });

  const handleSave = handleSubmit(async ({ nickname }) => {
    if (await runRequest(createThunk(nickname))) {
      onClose();
      onSaved?.();
    }
  });

  return (
    <Sheet
      title={title}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={handleSave} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">{message}</AppText>
      <AppText variant="captionBold">{t('ranking.nickname')}</AppText>
      <FormTextField
        autoFocus
        control={control}
        name="nickname"
        rule={NICKNAME_RULE}
        label={t('ranking.nickname')}
        placeholder={t('ranking.nicknamePlaceholder', NICKNAME_RULE)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {errorMessage && <Banner message={errorMessage} />}
    </Sheet>
  );
};

export default NicknameSheet;
