import { BackupError } from '../BackupError';
import {
  assertWithinLimit,
  MAX_ENTRY_COUNT,
  MAX_EXTRACTED_BYTES,
  MAX_MANIFEST_BYTES,
  MAX_PHOTO_BYTES,
} from './limits';

export const MANIFEST_ENTRY = 'manifest.json';
export const PHOTO_DIRECTORY_ENTRY = 'photos';

const ABSOLUTE_PATH_PATTERN = /^([/\\]|[a-z]:)/i;
const SEPARATOR_PATTERN = /[/\\]/;

export const getPhotoEntryPath = (photoPath) => `${PHOTO_DIRECTORY_ENTRY}/${photoPath}`;

export const assertInsideArchive = (path) => {
  if (ABSOLUTE_PATH_PATTERN.test(path) || path.split(SEPARATOR_PATTERN).includes('..')) {
    throw new BackupError('unsafePath', `path must be inside the archive, received "${path}"`);
  }
};

/** Throws a BackupError unless an archive with these `{ path, size }` entries may be extracted. */
export const validateEntries = (entries) => {
  entries.forEach(({ path }) => assertInsideArchive(path));
  if (!entries.some(({ path, isEncrypted }) => path === MANIFEST_ENTRY && !isEncrypted)) {
    throw new BackupError('foreign', `entries must include an unencrypted ${MANIFEST_ENTRY}`);
  }

  assertWithinLimit('entry count', entries.length, MAX_ENTRY_COUNT);
  for (const { path, size } of entries) {
    const maxSize = path === MANIFEST_ENTRY ? MAX_MANIFEST_BYTES : MAX_PHOTO_BYTES;
    assertWithinLimit(`size of ${path}`, size, maxSize);
  }
  const totalSize = entries.reduce((sum, { size }) => sum + size, 0);
  assertWithinLimit('total size', totalSize, MAX_EXTRACTED_BYTES);
};
