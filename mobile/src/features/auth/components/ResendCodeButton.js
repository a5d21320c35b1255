import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api/useRequest';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { requestSignInCode } from '../authThunks';
import { useResendTimer } from '../useResendTimer';

const ResendCodeButton = ({ email, onSent }) => {
  const { t } = useTranslation();
  const { isBusy, errorMessage, runRequest } = useRequest();
  const { remainingSeconds, restartTimer } = useResendTimer();

  const handleResend = async () => {
    if (await runRequest(requestSignInCode(email))) {
      restartTimer();
      onSent();
    }
  };

  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        {t('auth.resendIn', { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <>
      {errorMessage && <Banner message={errorMessage} />}
      <Button variant="secondary" label={t('auth.resend')} isBusy={isBusy} onPress={handleResend} />
    </>
  );
};

export default ResendCodeButton;
