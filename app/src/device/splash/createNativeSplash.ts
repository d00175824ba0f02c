import * as SplashScreen from 'expo-splash-screen';

import type { Splash } from './Splash';

/** Call before the first render, after which the launch screen would hide by itself. */
export function createNativeSplash(): Splash {
  void SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
