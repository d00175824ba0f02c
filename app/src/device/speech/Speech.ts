export interface Speech {
  /** Interrupts any earlier utterance. Silent on a phone with no speech engine. */
  speak(text: string, languageCode: string): void;
}
