import { clock } from '../../../mobile/src/services/clock';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakePhotoPicker } from './createFakePhotoPicker';
import { createFakePushGateway } from './createFakePushGateway';
import { createFakeSharing } from './createFakeSharing';
import { createFakeViewCapture } from './createFakeViewCapture';
import { createFakeZipArchive } from './createFakeZipArchive';
import { fakeAppearance } from './fakeAppearance';
import { fakeAppState } from './fakeAppState';
import { fakeBackgroundRefresh } from './fakeBackgroundRefresh';
import FakeDatePicker from './FakeDatePicker';
import { fakeLinks } from './fakeLinks';
import { fakeLocale } from './fakeLocale';
import { fakeLockScreen } from './fakeLockScreen';
import { fakeNotifications } from './fakeNotifications';
import { fakeSystemSettings } from './fakeSystemSettings';
import { fakeWidget } from './fakeWidget';

/** Returns a browser implementation of each service that mobile/index.js gives the app. */
export const createFakeServices = async ({ apiPath, fonts, offlineCookie, storageName }) => {
  const fileSystem = await createFakeFileSystem(storageName);
  const apiUrl = `${window.location.origin}${apiPath}`;
  const network = createFakeNetwork(offlineCookie);
  return {
    apiUrl,
    clock,
    database: createFakeDatabase(storageName),
    fileSystem,
    documentPicker: createFakeDocumentPicker(fileSystem),
    zipArchive: createFakeZipArchive(fileSystem),
    photoLibrary: createFakePhotoLibrary(fileSystem),
    photoPicker: createFakePhotoPicker(fileSystem),
    sharing: createFakeSharing(fileSystem),
    systemSettings: fakeSystemSettings,
    viewCapture: createFakeViewCapture(fileSystem, fonts),
    network,
    pushGateway: createFakePushGateway(apiUrl, network),
    appState: fakeAppState,
    appearance: fakeAppearance,
    keychain: createFakeKeychain(storageName),
    links: fakeLinks,
    locale: fakeLocale,
    widget: fakeWidget,
    lockScreen: fakeLockScreen,
    notifications: fakeNotifications,
    backgroundRefresh: fakeBackgroundRefresh,
    DatePicker: FakeDatePicker,
  };
};
