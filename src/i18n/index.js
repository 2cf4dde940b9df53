// Hermes lacks Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en';
import * as tr from './locales/tr';

export const LANGUAGES = ['tr', 'en'];

function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

i18n.use(initReactI18next).init({
  resources: { tr, en },
  lng: getDeviceLanguage(),
  fallbackLng: false,
  defaultNS: 'common',
  // React renders strings as text, so nothing needs HTML escaping.
  interpolation: { escapeValue: false },
});

export { i18n };
