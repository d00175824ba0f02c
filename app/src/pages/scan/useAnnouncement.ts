import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceProvider';
import type { HapticPattern } from '../../device/haptics/Haptics';
import { useAppSelector } from '../../redux/hooks';
import { selectIsSpeechEnabled } from '../../redux/preferencesSlice';

/** Plays `hapticPattern` and speaks `text`, on mount and whenever `text` changes. Null is silent. */
export function useAnnouncement(text: string | null, hapticPattern: HapticPattern): void {
  const { haptics, speech } = useDevice();
  const { i18n } = useTranslation();
  const isSpeechEnabled = useAppSelector(selectIsSpeechEnabled);

  const announceText = useEffectEvent((currentText: string) => {
    haptics.play(hapticPattern);
    if (isSpeechEnabled) {
      speech.speak(currentText, i18n.language);
    }
  });

  useEffect(() => {
    if (text !== null) {
      announceText(text);
    }
  }, [text]);
}
