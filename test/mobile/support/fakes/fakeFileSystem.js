const isWithin = (path, directory) => path === directory || path.startsWith(`${directory}/`);

/** An in-memory `fileSystem` service. Its methods are Jest mocks, so a test can make one fail. */
export const createFakeFileSystem = () => {
  const contentsByPath = new Map();
  const listPaths = (directory) =>
    [...contentsByPath.keys()].filter((path) => isWithin(path, directory));

  const fileSystem = {
    contentsByPath,
    listPaths,
    documentDirectory: '/documents',
    getFileUri: (path) => `file://${path}`,
    makeDirectory: jest.fn(async () => {}),
    copyFile: jest.fn(async (sourcePath, destinationPath) => {
      if (!contentsByPath.has(sourcePath)) {
        throw new Error(`sourcePath ${sourcePath} does not exist`);
      }
      contentsByPath.set(destinationPath, contentsByPath.get(sourcePath));
    }),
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
