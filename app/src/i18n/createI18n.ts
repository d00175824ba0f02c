// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from './languages';
import { translations, type Translation } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Returns an initialised instance that shares no state with other instances. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: translations.en }, hi: { translation: translations.hi } },
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });

  return instance;
}
