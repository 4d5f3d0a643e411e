import { createInstance } from 'i18next';

import { LANGUAGES, type Language } from '~/lib/settings/schema';
import en from '~assets/locales/en.json';

/** Returns the first of the device's languages that the app has, or English. */
export function getSupportedLanguage(languageCodes: string[]): Language {
  const supportedLanguages = languageCodes.flatMap(code =>
    LANGUAGES.filter(language => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}

/** The English text is the key, so a key may contain full stops and colons. */
export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en } },
    lng: language,
    fallbackLng: 'en',
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
