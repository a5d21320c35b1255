import { appOpened } from '../../store/lifecycleSlice';
import { discardTemporaryDirectory } from './temporaryDirectory';

export const startBackupListeners = (startListening) => {
  // Deletes the photo copies that a killed backup or restore left.
  startListening({
    actionCreator: appOpened,
    effect: (action, { extra, unsubscribe }) => {
      // Only the first open of a process: a later one can happen while a backup is running.
      unsubscribe();
      return discardTemporaryDirectory(extra.fileSystem);
    },
  });
};
