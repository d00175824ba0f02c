import { getLocales } from 'expo-localization';

import type { Locale } from './Locale';

export const nativeLocale: Locale = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
