import * as ExpoSpeech from 'expo-speech';

import type { Speech } from './Speech';

export const nativeSpeech: Speech = {
  speak(text, languageCode) {
    ExpoSpeech.stop()
      .then(() => ExpoSpeech.speak(text, { language: `${languageCode}-IN` }))
      // The same text is on screen, so a phone with no speech engine loses nothing.
      .catch(() => undefined);
  },
};
