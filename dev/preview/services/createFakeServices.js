import { createFakeDatabase } from './createFakeDatabase';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { fakeAppearance } from './fakeAppearance';
import { fakeAppState } from './fakeAppState';
import FakeDatePicker from './FakeDatePicker';
import { fakeLocale } from './fakeLocale';

/** Returns a browser implementation of each service that mobile/index.js gives the app. */
export const createFakeServices = async ({ apiPath, offlineCookie, storageName }) => {
  const fileSystem = await createFakeFileSystem(storageName);
  return {
    apiUrl: `${window.location.origin}${apiPath}`,
    clock: { getNow: () => Date.now() },
    database: createFakeDatabase(storageName),
    fileSystem,
    photoPicker: createFakePhotoPicker(fileSystem),
    network: createFakeNetwork(offlineCookie),
    appState: fakeAppState,
    appearance: fakeAppearance,
    locale: fakeLocale,
    DatePicker: FakeDatePicker,
  };
};
