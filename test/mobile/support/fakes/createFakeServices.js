import { createFakeBackgroundRefresh } from './fakeBackgroundRefresh';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import FakeDatePicker from './FakeDatePicker';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeEventSource } from './fakeEventSource';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeLinks } from './fakeLinks';
import { createFakeLockScreen } from './fakeLockScreen';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeSharing } from './fakeSharing';
import { createFakeViewCapture } from './fakeViewCapture';
import { createFakeWidget } from './fakeWidget';
import { createFakeZipArchive } from './fakeZipArchive';

const createFakeFileServices = () => {
  const fileSystem = createFakeFileSystem();
  return {
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    zipArchive: createFakeZipArchive(fileSystem),
  };
};

export const createFakeServices = ({ apiUrl, language, now }) => ({
  apiUrl,
  appearance: { setColorScheme: jest.fn() },
  appState: { ...createFakeEventSource(), isActive: () => true },
  backgroundRefresh: createFakeBackgroundRefresh(),
  clock: createFakeClock(now),
  database: createFakeDatabase(),
  DatePicker: FakeDatePicker,
  ...createFakeFileServices(),
  keychain: createFakeKeychain(),
  links: createFakeLinks(),
  locale: { getLanguage: () => language },
  lockScreen: createFakeLockScreen(),
  network: createFakeEventSource(),
  notifications: createFakeNotifications(),
  photoLibrary: createFakePhotoLibrary(),
  photoPicker: { pickPhoto: jest.fn(async () => null) },
  pushGateway: createFakePushGateway(),
  sharing: createFakeSharing(),
  systemSettings: { openAppSettings: jest.fn(async () => {}) },
  viewCapture: createFakeViewCapture(),
  widget: createFakeWidget(),
});
