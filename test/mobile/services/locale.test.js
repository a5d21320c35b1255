import { findBestLanguageTag } from 'react-native-localize';
import { locale } from '../../../mobile/src/services/locale';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

test('a device that prefers Korean gets Korean', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'ko', isRTL: false });

  expect(locale.getLanguage()).toBe('ko');
});

test('a device with no supported language gets English', () => {
  findBestLanguageTag.mockReturnValue(undefined);

  expect(locale.getLanguage()).toBe('en');
});
