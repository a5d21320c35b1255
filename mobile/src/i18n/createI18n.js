// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { RESOURCES } from './resources';

export const createI18n = (language) => {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: false,
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
