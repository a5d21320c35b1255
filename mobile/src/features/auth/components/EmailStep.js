import { isValidEmail, normalizeEmail } from '@buzzerlog/common/email';
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useRequest } from '../../../api/useRequest';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import TextButton from '../../../components/TextButton';
import TextField from '../../../components/TextField';
import { requestSignInCode } from '../authThunks';

const emailFormSchema = object({ email: string().transform(normalizeEmail).test(isValidEmail) });

const EmailStep = ({ defaultEmail, onContinue }) => {
  const { t } = useTranslation();
  const { isBusy, errorCode, errorMessage, runRequest } = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });

  const handleSend = handleSubmit(async ({ email }) => {
    if (!isBusy && (await runRequest(requestSignInCode(email)))) {
      onContinue(email);
    }
  });

  return (
    <>
      <AppText variant="captionBold">{t('auth.email')}</AppText>
      <TextField
        autoFocus
        ref={field.ref}
        label={t('auth.email')}
        placeholder="name@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={field.value}
        errorMessage={fieldState.error && t('auth.emailInvalid')}
        onChangeText={field.onChange}
        onSubmitEditing={handleSend}
      />
      {errorMessage && (
        <Banner message={errorMessage}>
          {errorCode === 'RATE_LIMITED' && (
            <TextButton
              label={t('auth.haveCode')}
              onPress={handleSubmit(({ email }) => onContinue(email))}
            />
          )}
        </Banner>
      )}
      <Button label={t('auth.sendCode')} isBusy={isBusy} onPress={handleSend} />
    </>
  );
};

export default EmailStep;
