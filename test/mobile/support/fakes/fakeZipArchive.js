import { createFakeZipArchive as createPreviewZipArchive } from '../../../../dev/preview/services/createFakeZipArchive';

/** The preview's `zipArchive`. Its methods are Jest mocks, so a test can make one fail. */
export const createFakeZipArchive = (fileSystem) => {
  const { compressDirectory, listEntries, extractEntry } = createPreviewZipArchive(fileSystem);
  return {
    compressDirectory: jest.fn(compressDirectory),
    listEntries: jest.fn(listEntries),
    extractEntry: jest.fn(extractEntry),
  };
};
