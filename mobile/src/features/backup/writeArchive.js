import { getPhotoFilePath } from '../../storage/photoRepository';
import {
  getPhotoEntryPath,
  MANIFEST_ENTRY,
  PHOTO_DIRECTORY_ENTRY,
  validateEntries,
} from './format/archiveEntries';
import { listPhotoPaths, validateBuiltManifest } from './format/manifest';

/**
 * Stages `manifest` and its photos in `directory`, and compresses them into `archivePath`. Each
 * step is half of the progress. Both validations are those of a restore.
 */
export const writeArchive = async (
  { fileSystem, zipArchive },
  { manifest, photoSizes, directory, archivePath, onProgress },
) => {
  validateBuiltManifest(manifest);
  await fileSystem.makeDirectory(`${directory}/${PHOTO_DIRECTORY_ENTRY}`);
  await fileSystem.writeTextFile(`${directory}/${MANIFEST_ENTRY}`, JSON.stringify(manifest));

  const manifestSize = (await fileSystem.readFileSizes(directory)).get(MANIFEST_ENTRY);
  const photoEntries = listPhotoPaths(manifest.attendances).map((photoPath) => ({
    path: getPhotoEntryPath(photoPath),
    size: photoSizes.get(photoPath),
    sourcePath: getPhotoFilePath(fileSystem, photoPath),
  }));
  validateEntries([{ path: MANIFEST_ENTRY, size: manifestSize }, ...photoEntries]);

  for (const [index, { path, sourcePath }] of photoEntries.entries()) {
    await fileSystem.copyFile(sourcePath, `${directory}/${path}`);
    onProgress((index + 1) / photoEntries.length / 2);
  }
  await zipArchive.compressDirectory({
    directory,
    archivePath,
    onProgress: (fraction) => onProgress((1 + fraction) / 2),
  });
};
