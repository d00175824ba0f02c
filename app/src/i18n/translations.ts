import * as en from './locales/en';
import * as hi from './locales/hi';

type FeatureStrings = typeof en;

/** Each feature's strings, and the `errors` of all features merged by API error code. */
export type Translation = FeatureStrings & { errors: FeatureStrings['common']['errors'] };

function buildTranslation(features: FeatureStrings): Translation {
  const errors = { ...features.common.errors };
  for (const strings of Object.values(features)) {
    if ('errors' in strings) Object.assign(errors, strings.errors);
  }

  return { ...features, errors };
}

export const translations = { en: buildTranslation(en), hi: buildTranslation(hi) };
