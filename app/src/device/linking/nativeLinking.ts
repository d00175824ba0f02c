import * as ExpoLinking from 'expo-linking';
import { Platform } from 'react-native';

import type { Linking } from './Linking';

/** Avoids `canOpenURL`, which is false for any scheme that the manifest does not declare. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await ExpoLinking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const nativeLinking: Linking = {
  openSettings: () => ExpoLinking.openSettings(),
  openSms({ phone, body }) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${phone}${separator}body=${encodeURIComponent(body)}`);
  },
  openEmail({ email, subject, body }) {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    return openUrl(`mailto:${email}?${query}`);
  },
  openDialer: (phone) => openUrl(`tel:${phone}`),
  openWebPage: openUrl,
  getInitialUrl: () => ExpoLinking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = ExpoLinking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
