import { chooseFile } from './chooseFile';

export const createFakePhotoPicker = (fileSystem) => ({
  pickPhoto: async () => {
    const file = await chooseFile('image/*');
    return file && fileSystem.createTemporaryFile(file);
  },
});
