import { chooseFile } from './chooseFile';
import { createElement } from './showSystemDialog';

/** Picks with a file chooser, and saves as a download. */
export const createFakeDocumentPicker = (fileSystem) => ({
  pickZipFile: async () => {
    const file = await chooseFile('.zip');
    return file && { source: fileSystem.createTemporaryFile(file), size: file.size };
  },

  releaseFile: ({ source }) => fileSystem.deletePath(source),

  saveZipFile: async (filePath) => {
    const download = filePath.split('/').pop();
    createElement('a', { href: fileSystem.getFileUri(filePath), download }).click();
    return true;
  },
});
