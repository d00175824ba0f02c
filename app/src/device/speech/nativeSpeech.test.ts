import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { nativeSpeech } from './nativeSpeech';

jest.mock('expo-speech');

it('names the language by its code on Android and by its Indian tag on iOS', async () => {
  const stopped = Promise.resolve();
  stop.mockReturnValue(stopped);

  nativeSpeech.speak('हाज़िरी लग गई', 'hi');
  await stopped;

  expect(speak).toHaveBeenCalledWith('हाज़िरी लग गई', {
    language: Platform.select({ android: 'hi', ios: 'hi-IN' }),
  });
});

it('calls onEnd when the speech engine is unavailable', async () => {
  stop.mockRejectedValue(new Error('No speech engine'));

  const ended = new Promise((resolve) => nativeSpeech.speak('Hello', 'en', () => resolve(true)));

  await expect(ended).resolves.toBe(true);
});
