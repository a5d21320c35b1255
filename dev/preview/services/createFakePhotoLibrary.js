import { createElement, showSystemDialog } from './showSystemDialog';

/** Asks for permission until it is granted, and saves a photo as a download. */
export const createFakePhotoLibrary = (fileSystem) => {
  let isGranted = false;

  return {
    requestAddPermission: async () => {
      if (!isGranted) {
        const answer = await showSystemDialog({
          title: 'Allow BuzzerLog to add to your photos?',
          buttonLabels: ["Don't allow", 'Allow'],
        });
        isGranted = answer === 'Allow';
      }
      return isGranted;
    },

    addPhoto: async (filePath) => {
      createElement('a', {
        href: fileSystem.getFileUri(filePath),
        download: 'BuzzerLog.png',
      }).click();
    },
  };
};
