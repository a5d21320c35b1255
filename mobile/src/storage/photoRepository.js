import { v4 as createUuid } from 'uuid';

const EXTENSION_PATTERN = /\.[a-z0-9]+$/i;

const getPhotoDirectory = (fileSystem) => `${fileSystem.documentDirectory}/photos`;

/** Resolves a stored `photoPath`, which is relative because iOS moves the documents directory. */
export const getPhotoFilePath = (fileSystem, photoPath) =>
  photoPath === null ? null : `${getPhotoDirectory(fileSystem)}/${photoPath}`;

const createPhotoPath = (sourcePath) =>
  `${createUuid()}${sourcePath.match(EXTENSION_PATTERN)?.[0] ?? '.jpg'}`;

export const createPhotoRepository = (fileSystem) => {
  /**
   * Deletes photos that no record refers to; null paths are skipped. It never rejects: the next
   * app open deletes any that remain.
   */
  const discardPhotos = (photoPaths) =>
    Promise.allSettled(
      photoPaths
        .filter((photoPath) => photoPath !== null)
        .map((photoPath) => fileSystem.deletePath(getPhotoFilePath(fileSystem, photoPath))),
    );

  /**
   * Copies `sourcePaths` into app storage, awaits `writeRecords(photoPaths)`, then deletes
   * `replacedPhotoPaths`. If a copy or the write fails, it deletes the copies and rejects.
   */
  const replacePhotos = async ({ sourcePaths, replacedPhotoPaths, writeRecords, onProgress }) => {
    if (sourcePaths.length > 0) {
      await fileSystem.makeDirectory(getPhotoDirectory(fileSystem));
    }
    const photoPaths = sourcePaths.map(createPhotoPath);
    try {
      for (const [index, sourcePath] of sourcePaths.entries()) {
        await fileSystem.copyFile(sourcePath, getPhotoFilePath(fileSystem, photoPaths[index]));
        onProgress?.((index + 1) / sourcePaths.length);
      }
      await writeRecords(photoPaths);
    } catch (error) {
      await discardPhotos(photoPaths);
      throw error;
    }
    await discardPhotos(replacedPhotoPaths);
  };

  return {
    discardPhotos,
    replacePhotos,

    /** Maps the `photoPath` of each file in app storage to its size in bytes. */
    readPhotoSizes: () => fileSystem.readFileSizes(getPhotoDirectory(fileSystem)),
  };
};
