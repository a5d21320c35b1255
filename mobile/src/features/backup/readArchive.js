import { BackupError } from './BackupError';
import {
  getPhotoEntryPath,
  MANIFEST_ENTRY,
  PHOTO_DIRECTORY_ENTRY,
  validateEntries,
} from './format/archiveEntries';
import { listPhotoPaths, parseManifest } from './format/manifest';

const listEntries = async (zipArchive, archivePath) => {
  try {
    return await zipArchive.listEntries(archivePath);
  } catch (error) {
    throw new BackupError('damaged', 'archivePath must be a complete zip file', { cause: error });
  }
};

// The library gives a checksum mismatch and a full disk the same error code on Android.
const extractEntry = async (zipArchive, options) => {
  try {
    await zipArchive.extractEntry(options);
  } catch (error) {
    const message = `entryPath "${options.entryPath}" could not be extracted`;
    throw new BackupError('extractionFailed', message, { cause: error });
  }
};

// Extraction skips a symbolic link without an error, and an entry can understate its size.
const assertExtracted = (path, extractedSize, declaredSizes) => {
  const declaredSize = declaredSizes.get(path);
  if (extractedSize === undefined || extractedSize !== declaredSize) {
    const message = `size of ${path} must be the declared ${declaredSize}, received ${extractedSize}`;
    throw new BackupError('damaged', message);
  }
};

/**
 * Extracts a backup into `directory` and resolves to its manifest, or rejects with a BackupError.
 * Nothing is extracted before the entry list is valid, and no photo before the manifest is.
 */
export const readArchive = async (
  { fileSystem, zipArchive },
  { archivePath, directory, onProgress },
) => {
  const entries = await listEntries(zipArchive, archivePath);
  validateEntries(entries);
  const declaredSizes = new Map(entries.map(({ path, size }) => [path, size]));

  await extractEntry(zipArchive, { archivePath, entryPath: MANIFEST_ENTRY, directory });
  const manifestSize = (await fileSystem.readFileSizes(directory)).get(MANIFEST_ENTRY);
  assertExtracted(MANIFEST_ENTRY, manifestSize, declaredSizes);
  const manifest = parseManifest(await fileSystem.readTextFile(`${directory}/${MANIFEST_ENTRY}`));

  const photoPaths = listPhotoPaths(manifest.attendances);
  if (photoPaths.length > 0) {
    const entryPath = PHOTO_DIRECTORY_ENTRY;
    await extractEntry(zipArchive, { archivePath, entryPath, directory, onProgress });
    const photoSizes = await fileSystem.readFileSizes(`${directory}/${entryPath}`);
    for (const photoPath of photoPaths) {
      assertExtracted(getPhotoEntryPath(photoPath), photoSizes.get(photoPath), declaredSizes);
    }
  }
  return manifest;
};
