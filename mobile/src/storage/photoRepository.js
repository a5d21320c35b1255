import { v4 as createUuid } from 'uuid';

const EXTENSION_PATTERN = /\.[a-z0-9]+$/i;

const getPhotoDirectory = (fileSystem) => `${fileSystem.documentDirectory}/photos`;

/** Resolves a stored `photoPath`, which is relative because iOS moves the documents directory. */
export const getPhotoFilePath = (fileSystem, photoPath) =>
  photoPath === null ? null : `${getPhotoDirectory(fileSystem)}/${photoPath}`;

export const createPhotoRepository = (fileSystem) => ({
  /** Copies the file at `sourcePath` into app storage and returns its `photoPath`. */
  copyPhoto: async (sourcePath) => {
    const photoPath = `${createUuid()}${sourcePath.match(EXTENSION_PATTERN)?.[0] ?? '.jpg'}`;
    await fileSystem.makeDirectory(getPhotoDirectory(fileSystem));
    await fileSystem.copyFile(sourcePath, getPhotoFilePath(fileSystem, photoPath));
    return photoPath;
  },

  /**
   * Deletes photos that no record refers to; null paths are skipped. It never rejects, because the
   * outcome of the record's write is already decided.
   */
  discardPhotos: (photoPaths) =>
    Promise.allSettled(
      photoPaths
        .filter((photoPath) => photoPath !== null)
        .map((photoPath) => fileSystem.deletePath(getPhotoFilePath(fileSystem, photoPath))),
    ),
});
