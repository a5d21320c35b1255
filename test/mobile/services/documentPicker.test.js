import { unlink } from '@dr.pogodin/react-native-fs';
import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { documentPicker } from '../../../mobile/src/services/documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: async () => true, unlink: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { zip: 'zip' },
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };
const CONTENT_URI = 'content://documents/primary%3Amy%20backup.zip';

const { pickedUri, expectedSource, expectedDeletedPaths } = Platform.select({
  ios: {
    pickedUri: 'file:///tmp/Inbox/my%20backup.zip',
    expectedSource: '/tmp/Inbox/my backup.zip',
    expectedDeletedPaths: ['/tmp/Inbox/my backup.zip'],
  },
  android: { pickedUri: CONTENT_URI, expectedSource: CONTENT_URI, expectedDeletedPaths: [] },
});

test('pickZipFile gives a decoded path on iOS and the unchanged URI on Android', async () => {
  pick.mockResolvedValue([{ uri: pickedUri, size: 2048 }]);

  expect(await documentPicker.pickZipFile()).toEqual({ source: expectedSource, size: 2048 });
});

test("pickZipFile imports a copy, so that releaseFile cannot delete the user's file", async () => {
  pick.mockResolvedValue([{ uri: pickedUri, size: 2048 }]);

  await documentPicker.pickZipFile();

  expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({ mode: 'import' }));
});

test('pickZipFile resolves to null on cancel', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await documentPicker.pickZipFile()).toBeNull();
});

test('pickZipFile rejects for any other error', async () => {
  pick.mockRejectedValue(new Error('Current activity is null'));

  await expect(documentPicker.pickZipFile()).rejects.toThrow('Current activity is null');
});

test('releaseFile deletes the copy on iOS and nothing on Android', async () => {
  await documentPicker.releaseFile({ source: expectedSource });

  expect(unlink.mock.calls.flat()).toEqual(expectedDeletedPaths);
});

test('saveZipFile offers a copy under the name of the file', async () => {
  saveDocuments.mockResolvedValue([{ uri: pickedUri, error: null }]);

  expect(await documentPicker.saveZipFile('/app caches/backup.zip')).toBe(true);
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///app%20caches/backup.zip'],
    fileName: 'backup.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('saveZipFile resolves to false on cancel', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await documentPicker.saveZipFile('/caches/backup.zip')).toBe(false);
});

test('saveZipFile rejects when the response has an error', async () => {
  saveDocuments.mockResolvedValue([{ uri: pickedUri, error: 'No data was copied' }]);

  await expect(documentPicker.saveZipFile('/caches/backup.zip')).rejects.toThrow(
    'No data was copied',
  );
});
