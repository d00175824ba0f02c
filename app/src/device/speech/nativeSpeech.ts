import * as ExpoSpeech from 'expo-speech';

import type { Speech } from './Speech';

export const nativeSpeech: Speech = {
  speak(text, languageCode, onEnd) {
    ExpoSpeech.stop()
      .then(() =>
        ExpoSpeech.speak(text, { language: `${languageCode}-IN`, onDone: onEnd, onError: onEnd }),
      )
      // The same text is on screen, so a phone with no speech engine loses nothing.
      .catch(() => onEnd?.());
  },
  stop() {
    ExpoSpeech.stop().catch(() => undefined);
  },
};
