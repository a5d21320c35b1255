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

  const listPaths = (path) =>
    [...filesByPath.keys()].filter(
      (filePath) => filePath === path || filePath.startsWith(`${path}/`),
    );

  const writeFile = async (path, contents, type = '') => {
    const blob = new Blob([contents], { type });
    await idb.set(path, blob, store);
    registerFile(path, blob);
  };

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/caches',

    // A directory is only a path prefix here.
    makeDirectory: async () => {},

    copyFile: async (sourcePath, destinationPath) => {
      if (!filesByPath.has(sourcePath)) {
        throw new Error(`sourcePath does not exist: ${sourcePath}`);
      }
      // Copy the bytes: a chosen File only refers to the original, which the user may delete.
      const source = filesByPath.get(sourcePath).blob;
      await writeFile(destinationPath, await source.arrayBuffer(), source.type);
    },

    readTextFile: (path) => filesByPath.get(path).blob.text(),

    writeTextFile: writeFile,

    readFileSizes: async (directory) =>
      new Map(
        listPaths(directory)
          .map((path) => [path.slice(directory.length + 1), filesByPath.get(path).blob.size])
          .filter(([name]) => !name.includes('/')),
      ),

    deletePath: async (path) => {
      const filePaths = listPaths(path);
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

    // For the zip archive fake.
    listPaths,
    readBytes: async (path) => new Uint8Array(await filesByPath.get(path).blob.arrayBuffer()),
    writeBytes: writeFile,
  };
};
