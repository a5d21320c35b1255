import BackupOverview from '../components/BackupOverview';
import BackupProgress from '../components/BackupProgress';
import RestorePreview from '../components/RestorePreview';
import { useBackupFlow } from '../useBackupFlow';

const BackupScreen = () => {
  const { flow, percent, startSave, startRestore } = useBackupFlow();

  if (flow.step === 'idle') {
    return (
      <BackupOverview
        outcome={flow.outcome}
        errorReason={flow.errorReason}
        onSave={startSave}
        onRestore={startRestore}
      />
    );
  }
  if (flow.step === 'preview') {
    return (
      <RestorePreview
        summary={flow.summary}
        onConfirm={() => flow.resolveConfirmation(true)}
        onCancel={() => flow.resolveConfirmation(false)}
      />
    );
  }
  return <BackupProgress step={flow.step} percent={percent} />;
};

export default BackupScreen;
