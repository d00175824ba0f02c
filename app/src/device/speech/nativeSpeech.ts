import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from './Speech';

export const nativeSpeech: Speech = {
  speak(text, languageCode, onEnd) {
    // Android passes the value to `Locale(language)`, which does not parse a region.
    const language = Platform.OS === 'android' ? languageCode : `${languageCode}-IN`;

    ExpoSpeech.stop()
      .then(() => ExpoSpeech.speak(text, { language, onDone: onEnd, onError: onEnd }))
      // The same text is on screen, so a phone with no speech engine loses nothing.
      .catch(() => onEnd?.());
  },
  stop() {
    ExpoSpeech.stop().catch(() => undefined);
  },
};
