import { setItemAsync } from 'expo-secure-store';

import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores the token so that it is readable while the phone is locked', async () => {
  await nativeTokenStorage.setToken('secret');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
