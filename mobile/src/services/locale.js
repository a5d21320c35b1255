import { findBestLanguageTag } from 'react-native-localize';

export const locale = {
  /** Returns the first of the device's preferred languages that the app supports, else 'en'. */
  getLanguage: () => findBestLanguageTag(['ko', 'en'])?.languageTag ?? 'en',
};
