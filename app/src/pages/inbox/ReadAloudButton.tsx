import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useDevice } from '../../device/DeviceProvider';
import { getSpeechLanguage } from './getSpeechLanguage';

export function ReadAloudButton({ text }: { text: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const { speech } = useDevice();
  const [isSpeaking, setIsSpeaking] = useState(false);

  function startSpeaking(): void {
    setIsSpeaking(true);
    speech.speak(text, getSpeechLanguage(text, i18n.language), () => setIsSpeaking(false));
  }

  const stopSpeaking = useCallback(() => {
    setIsSpeaking(false);
    speech.stop();
  }, [speech]);

  // The effect's clean-up runs when the screen loses focus.
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  return isSpeaking ? (
    <Button label={t('inbox.stopListening')} icon="close" variant="dark" onPress={stopSpeaking} />
  ) : (
    <Button label={t('inbox.listen')} icon="speech" onPress={startSpeaking} />
  );
}
