const getTemporaryDirectory = (fileSystem) => `${fileSystem.cacheDirectory}/backup`;

/** It never rejects: the next backup, restore or app start deletes what remains. */
export const discardTemporaryDirectory = (fileSystem) =>
  Promise.allSettled([fileSystem.deletePath(getTemporaryDirectory(fileSystem))]);

/** Runs `task` with the one temporary directory, so a backup and a restore must not overlap. */
export const runInTemporaryDirectory = async (fileSystem, task) => {
  const directory = getTemporaryDirectory(fileSystem);
  try {
    // Files of an earlier run must not get into this one.
    await fileSystem.deletePath(directory);
    await fileSystem.makeDirectory(directory);
    return await task(directory);
  } finally {
    await discardTemporaryDirectory(fileSystem);
  }
};
