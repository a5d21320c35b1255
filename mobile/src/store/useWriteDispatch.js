import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../components/SnackbarContext';

/** Returns `dispatchWrite(thunk)`, which reports a failed write and resolves to its success. */
export const useWriteDispatch = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch {
        showSnackbar(t('storage.writeFailed'));
        return false;
      }
    },
    [dispatch, showSnackbar, t],
  );
};
