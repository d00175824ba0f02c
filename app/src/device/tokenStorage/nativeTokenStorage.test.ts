import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';

import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => keychain.get(key),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
  };
});

it('returns the stored token', async () => {
  await nativeTokenStorage.setToken('secret');

  expect(await nativeTokenStorage.getToken()).toBe('secret');
});

it('stores the token so that it is readable while the phone is locked', async () => {
  await nativeTokenStorage.setToken('secret');

  expect(setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('ignores a token that an earlier installation left in the Keychain', async () => {
  await nativeTokenStorage.setToken('secret');

  await AsyncStorage.clear();

  expect(await nativeTokenStorage.getToken()).toBeNull();
});
