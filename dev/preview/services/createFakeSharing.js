import { createElement, showSystemDialog } from './showSystemDialog';

const showShareSheet = async (elements) => {
  await showSystemDialog({ title: 'Share sheet', elements });
};

export const createFakeSharing = (fileSystem) => ({
  shareImage: (filePath) => {
    const uri = fileSystem.getFileUri(filePath);
    return showShareSheet([
      createElement('img', { src: uri, alt: 'Shared image' }),
      createElement('a', { href: uri, download: 'BuzzerLog.png', textContent: 'Download' }),
    ]);
  },

  shareText: (message) => showShareSheet([createElement('p', { textContent: message })]),
});
