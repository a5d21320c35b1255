import { subscribe, unzip, zip } from 'react-native-zip-archive';
import { zipArchive } from '../../../mobile/src/services/zipArchive';

jest.mock('react-native-zip-archive', () => ({
  ...jest.requireActual('react-native-zip-archive'),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const PATHS = { directory: '/caches/contents', archivePath: '/caches/backup.zip' };
const subscription = { remove: jest.fn() };

beforeEach(() => {
  subscription.remove.mockClear();
  subscribe.mockReturnValue(subscription);
});

test('compressDirectory zips the directory at the fastest level', async () => {
  await zipArchive.compressDirectory(PATHS);

  expect(zip).toHaveBeenLastCalledWith('/caches/contents', '/caches/backup.zip', 1);
});

test('compressDirectory reports native progress events', async () => {
  const onProgress = jest.fn();
  zip.mockImplementationOnce(async () => {
    const [listener] = subscribe.mock.lastCall;
    listener({ progress: 0.25, filePath: '' });
  });

  await zipArchive.compressDirectory({ ...PATHS, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('extractEntry extracts only the given entry', async () => {
  await zipArchive.extractEntry({ ...PATHS, entryPath: 'photos' });

  expect(unzip).toHaveBeenLastCalledWith('/caches/backup.zip', '/caches/contents', {
    entries: ['photos'],
  });
});

test('a failed extraction removes its progress listener', async () => {
  unzip.mockRejectedValueOnce(new Error('unable to unzip'));

  await expect(zipArchive.extractEntry({ ...PATHS, entryPath: 'photos' })).rejects.toThrow(
    'unable to unzip',
  );

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
