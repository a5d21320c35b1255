export const fakeLocale = {
  getLanguage: () => (new Intl.Locale(navigator.language).language === 'ko' ? 'ko' : 'en'),
};
