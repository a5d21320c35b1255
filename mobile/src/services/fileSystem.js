import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

export const fileSystem = {
  /** On iOS this path changes between app updates, so store only paths relative to it. */
  documentDirectory: DocumentDirectoryPath,

  // The option applies to iOS. On Android the manifest excludes all app data from backup.
  makeDirectory: (path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

  copyFile,

  deletePath: async (path) => {
    // unlink is recursive, and rejects for a missing path.
    if (await exists(path)) {
      await unlink(path);
    }
  },

  getFileUri: (path) => `file://${encodeURI(path)}`,
};
