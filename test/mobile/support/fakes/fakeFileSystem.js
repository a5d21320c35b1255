import { Buffer } from 'node:buffer';
import { basename, dirname } from 'node:path/posix';

const isWithin = (path, directory) => path === directory || path.startsWith(`${directory}/`);

/** An in-memory `fileSystem` service. Its methods are Jest mocks, so a test can make one fail. */
export const createFakeFileSystem = () => {
  const contentsByPath = new Map();
  const listPaths = (directory) =>
    [...contentsByPath.keys()].filter((path) => isWithin(path, directory));
  const readContents = (path) => {
    if (!contentsByPath.has(path)) {
      throw new Error(`path ${path} does not exist`);
    }
    return contentsByPath.get(path);
  };

  const fileSystem = {
    contentsByPath,
    listPaths,
    readBytes: (path) => new Uint8Array(Buffer.from(readContents(path))),
    writeBytes: (path, bytes) => contentsByPath.set(path, bytes),
    documentDirectory: '/documents',
    cacheDirectory: '/caches',
    getFileUri: (path) => `file://${path}`,
    makeDirectory: jest.fn(async () => {}),
    copyFile: jest.fn(async (sourcePath, destinationPath) => {
      contentsByPath.set(destinationPath, readContents(sourcePath));
    }),
    readTextFile: jest.fn(async (path) => Buffer.from(readContents(path)).toString()),
    writeTextFile: jest.fn(async (path, text) => {
      contentsByPath.set(path, text);
    }),
    readFileSizes: jest.fn(
      async (directory) =>
        new Map(
          listPaths(directory)
            .filter((path) => dirname(path) === directory)
            .map((path) => [basename(path), Buffer.byteLength(readContents(path))]),
        ),
    ),
    deletePath: jest.fn(async (deletedPath) => {
      listPaths(deletedPath).forEach((path) => contentsByPath.delete(path));
    }),
    moveDocumentDirectory: (newDirectory) => {
      for (const path of listPaths(fileSystem.documentDirectory)) {
        contentsByPath.set(
          path.replace(fileSystem.documentDirectory, newDirectory),
          contentsByPath.get(path),
        );
        contentsByPath.delete(path);
      }
      fileSystem.documentDirectory = newDirectory;
    },
  };
  return fileSystem;
};
