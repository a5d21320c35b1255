import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { describeError } from './describeError';

/** The state of a request that a user waits for. `runRequest(thunk)` resolves to its success. */
export const useRequest = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [{ isBusy, result, error }, setState] = useState({ isBusy: false });

  const runRequest = useCallback(
    async (thunk) => {
      setState({ isBusy: true });
      try {
        setState({ isBusy: false, result: await dispatch(thunk) });
        return true;
      } catch (thunkError) {
        setState({ isBusy: false, error: thunkError });
        return false;
      }
    },
    [dispatch],
  );

  return {
    isBusy,
    result,
    errorCode: error?.code,
    errorMessage: error && describeError(error, t),
    runRequest,
  };
};
