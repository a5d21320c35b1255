import { restoreBackup, saveBackup } from '../../../../../mobile/src/features/backup/backupThunks';
import { createDevice, readStoredCollection } from '../../../support/createDevice';
import { startRuntime } from '../../../support/startRuntime';

const PHOTO_DIRECTORY = '/documents/photos';

/**
 * Returns a started device with its `store`. It takes the options of `createDevice`, stored
 * `companions` and `foods`, and `photos`: the contents of each `photoPath`.
 */
export const startDevice = async ({
  companions = [],
  foods = [],
  photos = {},
  ...options
} = {}) => {
  const device = await createDevice(options);
  const { database, fileSystem } = device.services;
  // The refresh that follows a restore must not write while a test inspects storage.
  device.server.setReachable(false);
  for (const [kind, tags] of Object.entries({ companion: companions, food: foods })) {
    tags.forEach((tag) => database.textsByKey.set(`${kind}:${tag.id}`, JSON.stringify(tag)));
  }
  for (const [photoPath, contents] of Object.entries(photos)) {
    fileSystem.contentsByPath.set(`${PHOTO_DIRECTORY}/${photoPath}`, contents);
  }
  return { ...device, store: await startRuntime(device) };
};

export const runBackup = ({ store }, onProgress = () => {}) =>
  store.dispatch(saveBackup({ onProgress }));

/** Saves a backup and resolves to its bytes. */
export const exportBackup = async (device) => {
  await runBackup(device);
  return device.services.documentPicker.savedFiles.at(-1).bytes;
};

/** Picks a file with `bytes`, and by default confirms the preview. */
export const runRestore = ({ services, store }, bytes, { size, ...callbacks } = {}) => {
  services.documentPicker.setNextFile(bytes, size);
  return store.dispatch(
    restoreBackup({ onProgress: () => {}, requestConfirmation: async () => true, ...callbacks }),
  );
};

const readSortedCollection = (device, type) =>
  readStoredCollection(device, type).sort((first, second) => first.id.localeCompare(second.id));

/** Returns the stored records and tags. A record has `photoBytes` in place of its `photoPath`. */
export const readUserData = (device) => ({
  attendances: readSortedCollection(device, 'attendance').map(({ photoPath, ...attendance }) => ({
    ...attendance,
    photoBytes:
      photoPath && device.services.fileSystem.readBytes(`${PHOTO_DIRECTORY}/${photoPath}`),
  })),
  companions: readSortedCollection(device, 'companion'),
  foods: readSortedCollection(device, 'food'),
});

/** Returns a copy of every database entry and every file, temporary ones included. */
export const snapshotDevice = ({ services }) => ({
  entries: Object.fromEntries(services.database.textsByKey),
  files: Object.fromEntries(services.fileSystem.contentsByPath),
});

export const readPhotoTexts = ({ services: { fileSystem } }) =>
  Promise.all(fileSystem.listPaths(PHOTO_DIRECTORY).map((path) => fileSystem.readTextFile(path)));
