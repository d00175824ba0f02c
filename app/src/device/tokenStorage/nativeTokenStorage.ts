import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './TokenStorage';

const TOKEN_KEY = 'sessionToken';

/**
 * iOS keeps Keychain items after an uninstall, which would sign the phone's next user in as the
 * previous one. AsyncStorage is deleted with the app, so this key marks a token as this installation's.
 */
const TOKEN_MARKER_KEY = 'session:hasStoredToken';

// With the iOS default, background uploads could not read the token while the phone is locked.
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStorage: TokenStorage = {
  async getToken() {
    const hasMarker = (await AsyncStorage.getItem(TOKEN_MARKER_KEY)) !== null;
    return hasMarker ? SecureStore.getItemAsync(TOKEN_KEY, SECURE_STORE_OPTIONS) : null;
  },
  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, SECURE_STORE_OPTIONS);
    await AsyncStorage.setItem(TOKEN_MARKER_KEY, 'true');
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, SECURE_STORE_OPTIONS),
};
