import { v4 as createUuid } from 'uuid';

const EXTENSION_PATTERN = /\.[a-z0-9]+$/i;

const getPhotoDirectory = (fileSystem) => `${fileSystem.documentDirectory}/photos`;

/** Resolves a stored `photoPath`, which is relative because iOS moves the documents directory. */
export const getPhotoFilePath = (fileSystem, photoPath) =>
  photoPath === null ? null : `${getPhotoDirectory(fileSystem)}/${photoPath}`;

export const createPhotoRepository = (fileSystem) => {
  /**
   * Deletes photos that no record refers to; null paths are skipped. It never rejects, because the
   * outcome of the record's write is already decided.
   */
  const discardPhotos = (photoPaths) =>
    Promise.allSettled(
      photoPaths
        .filter((photoPath) => photoPath !== null)
        .map((photoPath) => fileSystem.deletePath(getPhotoFilePath(fileSystem, photoPath))),
    );

  /** Copies all of `sourcePaths` into app storage, or none, and returns each `photoPath`. */
  const copyPhotos = async (sourcePaths, onProgress) => {
    const photoPaths = [];
    await fileSystem.makeDirectory(getPhotoDirectory(fileSystem));
    try {
      for (const sourcePath of sourcePaths) {
        const photoPath = `${createUuid()}${sourcePath.match(EXTENSION_PATTERN)?.[0] ?? '.jpg'}`;
        // Listed before the copy, so that a partly written file is discarded too.
        photoPaths.push(photoPath);
        await fileSystem.copyFile(sourcePath, getPhotoFilePath(fileSystem, photoPath));
        onProgress?.(photoPaths.length / sourcePaths.length);
      }
    } catch (error) {
      await discardPhotos(photoPaths);
      throw error;
    }
    return photoPaths;
  };

  return {
    copyPhotos,
    discardPhotos,

    copyPhoto: async (sourcePath) => {
      const [photoPath] = await copyPhotos([sourcePath]);
      return photoPath;
    },

    /** Maps the `photoPath` of each file in app storage to its size in bytes. */
    readPhotoSizes: () => fileSystem.readFileSizes(getPhotoDirectory(fileSystem)),
  };
};
