import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../../components/SnackbarContext';
import { createSingleFlight } from '../../utils/singleFlight';
import { BackupError } from './BackupError';
import { restoreBackup, saveBackup } from './backupThunks';

/**
 * Runs one backup or restore at a time, and keeps the screen open until it ends. `flow.step` is:
 * - `idle`, with the previous run's `outcome` or `errorReason`;
 * - `saving`, `reading` or `restoring`, while `percent` advances;
 * - `preview`, with the `summary` and `resolveConfirmation(isConfirmed)`.
 */
export const useBackupFlow = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [singleFlight] = useState(createSingleFlight);
  const [flow, setFlow] = useState({ step: 'idle' });
  const [percent, setPercent] = useState(0);

  usePreventRemove(flow.step !== 'idle', () => {
    if (flow.step === 'preview') {
      flow.resolveConfirmation(false);
    } else {
      showSnackbar(t('backup.progress.stillRunning'));
    }
  });

  const handleProgress = (fraction) => setPercent(Math.round(fraction * 100));

  const startStep = (step) => {
    setPercent(0);
    setFlow({ step });
  };

  const requestConfirmation = async (summary) => {
    const isConfirmed = await new Promise((resolveConfirmation) => {
      setFlow({ step: 'preview', summary, resolveConfirmation });
    });
    if (isConfirmed) {
      startStep('restoring');
    }
    return isConfirmed;
  };

  const runFlow = ({ firstStep, thunk, defaultErrorReason }) => {
    singleFlight.runTask('flow', async () => {
      startStep(firstStep);
      try {
        setFlow({ step: 'idle', outcome: await dispatch(thunk) });
      } catch (error) {
        const errorReason = error instanceof BackupError ? error.reason : defaultErrorReason;
        setFlow({ step: 'idle', errorReason });
      }
    });
  };

  const startSave = () =>
    runFlow({
      firstStep: 'saving',
      thunk: saveBackup({ onProgress: handleProgress }),
      defaultErrorReason: 'saveFailed',
    });

  const startRestore = () =>
    runFlow({
      firstStep: 'reading',
      thunk: restoreBackup({ onProgress: handleProgress, requestConfirmation }),
      defaultErrorReason: 'restoreFailed',
    });

  return { flow, percent, startSave, startRestore };
};
