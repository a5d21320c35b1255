import { unzipSync, zipSync } from 'fflate';

/** Reads and writes real zip files on a fake `fileSystem`, in memory. */
export const createFakeZipArchive = (fileSystem) => ({
  compressDirectory: async ({ directory, archivePath, onProgress }) => {
    const bytesByEntryPath = {};
    for (const path of fileSystem.listPaths(directory)) {
      bytesByEntryPath[path.slice(directory.length + 1)] = await fileSystem.readBytes(path);
    }
    await fileSystem.writeBytes(archivePath, zipSync(bytesByEntryPath, { level: 1 }));
    onProgress?.(1);
  },

  listEntries: async (archivePath) => {
    const entries = [];
    // fflate has no listing call, but passes every entry to `filter`.
    unzipSync(await fileSystem.readBytes(archivePath), {
      filter: ({ name, originalSize }) => {
        entries.push({ path: name, size: originalSize, isEncrypted: false });
        return false;
      },
    });
    return entries;
  },

  extractEntry: async ({ archivePath, entryPath, directory, onProgress }) => {
    const bytesByEntryPath = unzipSync(await fileSystem.readBytes(archivePath), {
      filter: ({ name }) => `${name}/`.startsWith(`${entryPath}/`) && !name.endsWith('/'),
    });
    for (const [path, bytes] of Object.entries(bytesByEntryPath)) {
      await fileSystem.writeBytes(`${directory}/${path}`, bytes);
    }
    onProgress?.(1);
  },
});
