import { type Language, LANGUAGES } from '@dinbahi/domain/text';

export { type Language, LANGUAGES };

/** Each name is in its own language, so that it can be found whichever language is active. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
];
