import { createInstance } from 'i18next';

import { LANGUAGES, type Language } from '~/lib/settings/schema';
import de from '~assets/locales/de.json';
import en from '~assets/locales/en.json';
import es from '~assets/locales/es.json';
import fr from '~assets/locales/fr.json';

/** Returns the first of the device's languages that the app has, or English. */
export function getSupportedLanguage(languageCodes: string[]): Language {
  const supportedLanguages = languageCodes.flatMap(code =>
    LANGUAGES.filter(language => language === code),
  );
  return supportedLanguages[0] ?? 'en';
}

/**
 * The English text is the key, so a key may contain full stops and colons.
 * Hermes has no Intl.PluralRules, so on the phone i18next selects `_one` for a count of 1 and `_other` for the rest.
 */
export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    resources: {
      en: { translation: en },
      de: { translation: de },
      fr: { translation: fr },
      es: { translation: es },
    },
    lng: language,
    fallbackLng: 'en',
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
