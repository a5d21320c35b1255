import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

// Progress events do not identify their operation on iOS, so run one operation at a time.
const runWithProgress = async (operation, onProgress) => {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
};

/** Reads and writes zip files in native code. `onProgress` receives a fraction from 0 to 1. */
export const zipArchive = {
  /** Entry paths are relative to `directory`. */
  compressDirectory: ({ directory, archivePath, onProgress }) =>
    runWithProgress(() => zip(directory, archivePath, BEST_SPEED), onProgress),

  /** Resolves to `{ path, size, isEncrypted }` for each entry, as the archive declares them. */
  listEntries: (archivePath) => listContents(archivePath),

  /**
   * Extracts the file or directory `entryPath` into `directory`. The library rejects a path that
   * leaves `directory` and skips symbolic links. It does not stop at an entry's declared size.
   */
  extractEntry: ({ archivePath, entryPath, directory, onProgress }) =>
    runWithProgress(() => unzip(archivePath, directory, { entries: [entryPath] }), onProgress),
};
