import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import FakeDatePicker from './FakeDatePicker';
import { createFakeEventSource } from './fakeEventSource';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeLinks } from './fakeLinks';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeSharing } from './fakeSharing';
import { createFakeViewCapture } from './fakeViewCapture';

export const createFakeServices = ({ apiUrl, language, now }) => ({
  apiUrl,
  appearance: { setColorScheme: jest.fn() },
  appState: createFakeEventSource(),
  clock: createFakeClock(now),
  database: createFakeDatabase(),
  DatePicker: FakeDatePicker,
  fileSystem: createFakeFileSystem(),
  keychain: createFakeKeychain(),
  links: createFakeLinks(),
  locale: { getLanguage: () => language },
  network: createFakeEventSource(),
  photoLibrary: createFakePhotoLibrary(),
  photoPicker: { pickPhoto: jest.fn(async () => null) },
  sharing: createFakeSharing(),
  systemSettings: { openAppSettings: jest.fn(async () => {}) },
  viewCapture: createFakeViewCapture(),
});
