export const createFakePhotoPicker = (fileSystem) => ({
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.addEventListener('change', () =>
        resolve(fileSystem.createTemporaryFile(input.files[0])),
      );
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
});
