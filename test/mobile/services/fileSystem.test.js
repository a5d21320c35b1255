import { exists, mkdir, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { fileSystem } from '../../../mobile/src/services/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

test('makeDirectory excludes the directory from iCloud backup', async () => {
  await fileSystem.makeDirectory('/documents/photos');

  expect(mkdir).toHaveBeenCalledWith('/documents/photos', { NSURLIsExcludedFromBackupKey: true });
});

test('deletePath deletes an existing path', async () => {
  exists.mockResolvedValue(true);
  unlink.mockResolvedValue();

  await fileSystem.deletePath('/documents/photos/1.jpg');

  expect(unlink).toHaveBeenLastCalledWith('/documents/photos/1.jpg');
});

test('deletePath resolves for a missing path', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(fileSystem.deletePath('/documents/photos/2.jpg')).resolves.toBeUndefined();
});

test('deletePath rejects when an existing path cannot be deleted', async () => {
  exists.mockResolvedValue(true);
  unlink.mockRejectedValue(new Error('EACCES'));

  await expect(fileSystem.deletePath('/documents/photos/3.jpg')).rejects.toThrow('EACCES');
});

test('getFileUri returns a percent-encoded file URI', () => {
  expect(fileSystem.getFileUri('/app data/1.jpg')).toBe('file:///app%20data/1.jpg');
});

test('readFileSizes lists regular files only', async () => {
  exists.mockResolvedValue(true);
  readDir.mockResolvedValue([
    { name: '1.jpg', size: 2048, isFile: () => true },
    { name: 'nested', size: 64, isFile: () => false },
  ]);

  expect(await fileSystem.readFileSizes('/documents/photos')).toEqual(new Map([['1.jpg', 2048]]));
});

test('readFileSizes is empty for a missing directory', async () => {
  exists.mockResolvedValue(false);
  readDir.mockRejectedValue(new Error('Folder does not exist'));

  expect(await fileSystem.readFileSizes('/documents/photos')).toEqual(new Map());
});
