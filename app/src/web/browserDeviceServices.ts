import type { CoreDeviceServices } from '../device/DeviceServices';
import { nativeLocale } from '../device/locale/nativeLocale';
import type { KeyValueStorage } from '../device/storage/KeyValueStorage';
import { browserPrinter } from './browserPrinter';

const TOKEN_KEY = 'session:token';

/**
 * Owners often print on a shared computer, so the token and the cached checkpoint secrets last
 * only as long as the tab.
 */
const storage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
  multiGet: async (keys) => keys.map((key) => [key, sessionStorage.getItem(key)]),
  multiRemove: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};

export const browserDeviceServices: CoreDeviceServices = {
  clock: { now: () => new Date() },
  linking: {
    async openWebPage(url) {
      window.open(url, '_blank', 'noopener');
      return true;
    },
  },
  locale: nativeLocale,
  printer: browserPrinter,
  storage,
  tokenStorage: {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  },
};
