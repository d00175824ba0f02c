import type { Locale } from '@dinbahi/app/src/device/locale/Locale';

import { createObservable } from './createObservable';

export interface FakeLocale extends Locale {
  setLanguageCodes(languageCodes: string[]): void;
}

export function createFakeLocale(): FakeLocale {
  const { get, set } = createObservable(['en']);
  return { getLanguageCodes: get, setLanguageCodes: set };
}
