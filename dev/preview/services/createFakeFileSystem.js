import * as idb from 'idb-keyval';

/** A file system that stores each file as a Blob in IndexedDB, keyed by its path. */
export const createFakeFileSystem = async (storageName) => {
  const store = idb.createStore(`${storageName}_files`, 'files');

  // getFileUri is synchronous, so every file has its object URL in memory.
  const filesByPath = new Map();
  const registerFile = (path, blob) =>
    filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  for (const [path, blob] of await idb.entries(store)) {
    registerFile(path, blob);
  }

  return {
    documentDirectory: '/documents',

    // A directory is only a path prefix here.
    makeDirectory: async () => {},

    copyFile: async (sourcePath, destinationPath) => {
      if (!filesByPath.has(sourcePath)) {
        throw new Error(`sourcePath does not exist: ${sourcePath}`);
      }
      // Copy the bytes: a chosen File only refers to the original, which the user may delete.
      const source = filesByPath.get(sourcePath).blob;
      const blob = new Blob([await source.arrayBuffer()], { type: source.type });
      await idb.set(destinationPath, blob, store);
      registerFile(destinationPath, blob);
    },

    deletePath: async (path) => {
      const filePaths = [...filesByPath.keys()].filter(
        (filePath) => filePath === path || filePath.startsWith(`${path}/`),
      );
      await idb.delMany(filePaths, store);
      filePaths.forEach((filePath) => filesByPath.delete(filePath));
    },

    // As on a phone, a missing file has a URI that fails to load.
    getFileUri: (path) => filesByPath.get(path)?.uri ?? `blob:${window.location.origin}${path}`,

    /** For the other fakes: keeps `file` until the next reload and returns its path. */
    createTemporaryFile: (file) => {
      const path = `/tmp/${crypto.randomUUID()}/${file.name}`;
      registerFile(path, file);
      return path;
    },
  };
};
