export interface Speech {
  /**
   * Interrupts any earlier utterance. Silent on a phone with no speech engine. `onEnd` is called
   * when the utterance finishes or fails, and not when it is interrupted.
   */
  speak(text: string, languageCode: string, onEnd?: () => void): void;
  stop(): void;
}
