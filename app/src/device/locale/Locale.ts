export interface Locale {
  /** Returns the system's ISO 639 language codes, most preferred first, such as `['hi', 'en']`. */
  getLanguageCodes(): string[];
}
