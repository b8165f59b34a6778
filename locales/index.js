import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import ja from './ja.json';

export const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };

// Hermes has no Intl.PluralRules, so i18next picks `_one` for a count of 1 in
// Japanese too. Both files therefore hold both plural forms.
i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'ja',
  interpolation: { escapeValue: false },
});

function getPhoneLanguage() {
  const languageCodes = getLocales().map(locale => locale.languageCode);
  return languageCodes.find(code => code in LANGUAGE_NAMES) ?? 'en';
}

/** A null `language` follows the phone. */
export function applyLanguage(language) {
  return i18next.changeLanguage(language ?? getPhoneLanguage());
}
