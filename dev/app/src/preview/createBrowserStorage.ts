import type { CoreDeviceServices } from '@dinbahi/app/src/device/DeviceServices';

/** Keys are prefixed with `phoneName`, because every phone in the preview shares localStorage. */
export function createBrowserStorage(
  phoneName: string,
): Pick<CoreDeviceServices, 'storage' | 'tokenStorage'> {
  const prefix = `${phoneName}/storage/`;
  const tokenKey = `${phoneName}/token`;

  return {
    storage: {
      getItem: async (key) => localStorage.getItem(prefix + key),
      setItem: async (key, value) => localStorage.setItem(prefix + key, value),
      removeItem: async (key) => localStorage.removeItem(prefix + key),
      getAllKeys: async () =>
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(prefix + key)]),
      multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
    },
    tokenStorage: {
      getToken: async () => localStorage.getItem(tokenKey),
      setToken: async (token) => localStorage.setItem(tokenKey, token),
      deleteToken: async () => localStorage.removeItem(tokenKey),
    },
  };
}
