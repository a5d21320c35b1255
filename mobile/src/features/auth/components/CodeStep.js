import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../../api/useRequest';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { signIn, verifySignInCode } from '../authThunks';
import { CODE_LENGTH } from '../signInCode';
import CodeInput from './CodeInput';
import ResendCodeButton from './ResendCodeButton';

const CodeStep = ({ email }) => {
  const { t } = useTranslation();
  const { isBusy, errorCode, errorMessage, runRequest } = useRequest();
  const [code, setCode] = useState('');
  // A code works once, so a retry after a later failure reuses the session that it gave.
  const sessionRef = useRef(null);

  const submitCode = (submittedCode) =>
    runRequest(async (dispatch) => {
      sessionRef.current ??= await dispatch(verifySignInCode(email, submittedCode));
      await dispatch(signIn(sessionRef.current));
    });

  const handleChange = (newCode) => {
    if (isBusy || newCode === code) {
      return;
    }
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) {
      submitCode(newCode);
    }
  };

  const handleCodeSent = () => {
    sessionRef.current = null;
    setCode('');
  };

  return (
    <>
      <AppText variant="captionBold">{t('auth.code')}</AppText>
      <CodeInput
        label={t('auth.code')}
        code={code}
        isInvalid={errorCode === 'CODE_INVALID' && code.length === CODE_LENGTH}
        onChange={handleChange}
      />
      {errorMessage && code.length === CODE_LENGTH && <Banner message={errorMessage} />}
      <Button
        label={t('auth.verify')}
        isBusy={isBusy}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onSent={handleCodeSent} />
    </>
  );
};

export default CodeStep;
