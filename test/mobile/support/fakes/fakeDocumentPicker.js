import { basename } from 'node:path/posix';

const PICKED_FILE_PATH = '/inbox/picked.zip';

/** Collects saved files in `savedFiles`. Picking is cancelled unless `setNextFile` was called. */
export const createFakeDocumentPicker = (fileSystem) => {
  const savedFiles = [];
  const pickZipFile = jest.fn(async () => null);
  return {
    savedFiles,
    pickZipFile,
    releaseFile: jest.fn(({ source }) => fileSystem.deletePath(source)),
    saveZipFile: jest.fn(async (filePath) => {
      savedFiles.push({ name: basename(filePath), bytes: fileSystem.readBytes(filePath) });
      return true;
    }),
    setNextFile: (bytes, size = bytes.length) =>
      pickZipFile.mockImplementationOnce(async () => {
        fileSystem.writeBytes(PICKED_FILE_PATH, bytes);
        return { source: PICKED_FILE_PATH, size };
      }),
  };
};
