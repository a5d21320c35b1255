import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { fileSystem } from './fileSystem';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

const openShareSheet = async (content) => {
  await Share.open({ ...content, failOnCancel: false });
};

// On Android, Share.open resolves before the chosen app has read the file, and its FileProvider
// does not serve the external cache. The copy stays in the internal cache until the next share.
const copyToShareDirectory = async (filePath) => {
  const copyPath = `${SHARE_DIRECTORY}/${filePath.split('/').pop()}`;
  await fileSystem.deletePath(SHARE_DIRECTORY);
  await fileSystem.makeDirectory(SHARE_DIRECTORY);
  await fileSystem.copyFile(filePath, copyPath);
  return copyPath;
};

/** Opens the system share sheet. Both methods also resolve when the user cancels. */
export const sharing = {
  /** The caller may delete the PNG at `filePath` once this resolves. */
  shareImage: async (filePath) => {
    const sharedPath = Platform.OS === 'android' ? await copyToShareDirectory(filePath) : filePath;
    await openShareSheet({ url: fileSystem.getFileUri(sharedPath), type: 'image/png' });
  },

  shareText: (message) => openShareSheet({ message }),
};
