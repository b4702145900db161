import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';

const RESOURCES = { en: { translation: en }, de: { translation: de } };

/** Resolves the language setting, where 'system' follows the phone's languageCode. */
export function resolveLanguage(languageSetting, languageCode) {
  if (languageSetting !== 'system') return languageSetting;
  return languageCode in RESOURCES ? languageCode : 'en';
}

/** @param {'en' | 'de'} language */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React and the report's HTML template escape text when they render it.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
