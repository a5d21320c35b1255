import { errorCodes, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { fileSystem } from './fileSystem';

const ZIP_MIME_TYPE = 'application/zip';
// A cloud drive keeps this type for a zip file that was uploaded from Windows.
const WINDOWS_ZIP_MIME_TYPE = 'application/x-zip-compressed';

const getChosenDocument = async (dialogPromise) => {
  try {
    const [document] = await dialogPromise;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const documentPicker = {
  /**
   * Resolves to `{ source, size }`, or to null on cancel. `fileSystem.copyFile` can read `source`:
   * a `content://` URI on Android, the path of a temporary copy on iOS. `size` is null if unknown.
   */
  pickZipFile: async () => {
    const isAndroid = Platform.OS === 'android';
    const document = await getChosenDocument(
      pick({ mode: 'import', type: isAndroid ? [types.zip, WINDOWS_ZIP_MIME_TYPE] : [types.zip] }),
    );
    if (document === null) {
      return null;
    }
    const { uri, size } = document;
    return { source: isAndroid ? uri : decodeURIComponent(uri.replace('file://', '')), size };
  },

  /** Deletes the temporary copy on iOS. On Android `source` is the user's own file. */
  releaseFile: async ({ source }) => {
    if (Platform.OS === 'ios') {
      await fileSystem.deletePath(source);
    }
  },

  /** Copies `filePath` to a destination that the user picks. Resolves to false on cancel. */
  saveZipFile: async (filePath) => {
    const document = await getChosenDocument(
      saveDocuments({
        sourceUris: [fileSystem.getFileUri(filePath)],
        fileName: filePath.split('/').pop(),
        mimeType: ZIP_MIME_TYPE,
        copy: true,
      }),
    );
    // On Android some failed writes resolve.
    if (document?.error) {
      throw new Error(`saveDocuments failed with error "${document.error}"`);
    }
    return document !== null;
  },
};
