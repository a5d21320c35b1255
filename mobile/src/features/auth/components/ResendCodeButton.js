import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api/useRequest';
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

  return (
    <>
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        variant="secondary"
        label={
          remainingSeconds > 0
            ? t('auth.resendIn', { seconds: remainingSeconds })
            : t('auth.resend')
        }
        isBusy={isBusy}
        isDisabled={remainingSeconds > 0}
        onPress={handleResend}
      />
    </>
  );
};

export default ResendCodeButton;
