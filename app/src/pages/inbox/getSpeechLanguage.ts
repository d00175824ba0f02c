/** The most spoken language of each Indian script, by Unicode block. */
const SCRIPT_LANGUAGES = [
  { script: /[\u0904-\u0939]/, languageCode: 'hi' },
  { script: /[\u0985-\u09B9]/, languageCode: 'bn' },
  { script: /[\u0A05-\u0A39]/, languageCode: 'pa' },
  { script: /[\u0A85-\u0AB9]/, languageCode: 'gu' },
  { script: /[\u0B05-\u0B39]/, languageCode: 'or' },
  { script: /[\u0B85-\u0BB9]/, languageCode: 'ta' },
  { script: /[\u0C05-\u0C39]/, languageCode: 'te' },
  { script: /[\u0C85-\u0CB9]/, languageCode: 'kn' },
  { script: /[\u0D05-\u0D39]/, languageCode: 'ml' },
];

/** The sender's language can differ from the reader's, and a voice reads only its own script. */
export function getSpeechLanguage(text: string, appLanguage: string): string {
  return SCRIPT_LANGUAGES.find(({ script }) => script.test(text))?.languageCode ?? appLanguage;
}
