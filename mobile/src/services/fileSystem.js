import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

export const fileSystem = {
  /** On iOS this path changes between app updates, so store only paths relative to it. */
  documentDirectory: DocumentDirectoryPath,

  cacheDirectory: CachesDirectoryPath,

  // The option applies to iOS. On Android the manifest excludes all app data from backup.
  makeDirectory: (path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),

  /** On Android the source may also be a `content://` URI. */
  copyFile,

  readTextFile: (path) => readFile(path, 'utf8'),

  writeTextFile: (path, text) => writeFile(path, text, 'utf8'),

  /** Maps the name of each regular file in `directory` to its size. A missing directory has none. */
  readFileSizes: async (directory) => {
    const items = (await exists(directory)) ? await readDir(directory) : [];
    return new Map(items.filter((item) => item.isFile()).map(({ name, size }) => [name, size]));
  },

  deletePath: async (path) => {
    // unlink is recursive, and rejects for a missing path.
    if (await exists(path)) {
      await unlink(path);
    }
  },

  getFileUri: (path) => `file://${encodeURI(path)}`,
};
