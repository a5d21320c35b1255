// Saving and restoring check the same limits, so the app never writes a file that it would refuse.

import { BackupError } from '../BackupError';

const MEGABYTE = 1_000_000;

/** Applies to records, companions and foods separately. */
export const MAX_COLLECTION_LENGTH = 5000;
/** In characters of JSON. It keeps every storage value under Android's 2 MB read limit. */
export const MAX_RECORD_LENGTH = 20_000;
export const MAX_ENTRY_COUNT = 20_000;
export const MAX_MANIFEST_BYTES = 32 * MEGABYTE;
export const MAX_PHOTO_BYTES = 50 * MEGABYTE;
export const MAX_EXTRACTED_BYTES = 3900 * MEGABYTE;
/** Leaves room above MAX_EXTRACTED_BYTES for zip headers and photos that do not compress. */
export const MAX_ARCHIVE_BYTES = 4000 * MEGABYTE;

export const assertWithinLimit = (name, value, maximum) => {
  if (value > maximum) {
    throw new BackupError('tooLarge', `${name} must be <= ${maximum}, received ${value}`);
  }
};
