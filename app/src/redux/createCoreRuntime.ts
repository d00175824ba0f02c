import type { i18n as I18n } from 'i18next';
import { persistStore, type Persistor } from 'redux-persist';

import type { CoreDeviceServices } from '../device/DeviceServices';
import type { Locale } from '../device/locale/Locale';
import { createI18n, LANGUAGES, type Language } from '../i18n';
import { api } from '../services/api';
import { observeStore } from './observeStore';
import { selectLanguage } from './preferencesSlice';
import { restoreSession } from './session';
import { createStore, type AppStore } from './store';

export interface CoreRuntime<Device = CoreDeviceServices> {
  apiUrl: string;
  device: Device;
  /** Follows the language preference, also with no screen mounted. */
  i18n: I18n;
  store: AppStore<Device>;
  /** Resolves once the session and the persisted state have been read from disk. */
  restored: Promise<void>;
  /** Writes pending state to disk and releases timers, requests and subscriptions. */
  stop(): Promise<void>;
}

function getSystemLanguage(locale: Locale): Language {
  const supportedLanguages = locale
    .getLanguageCodes()
    .flatMap((code) => LANGUAGES.filter((language) => language === code));

  return supportedLanguages[0] ?? 'en';
}

function rehydrateStore<Device>(store: AppStore<Device>): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Builds the state that the phone app and the web version share. */
export function createCoreRuntime<Device extends CoreDeviceServices>(
  device: Device,
  apiUrl: string,
): CoreRuntime<Device> {
  const systemLanguage = getSystemLanguage(device.locale);
  const i18n = createI18n(systemLanguage);
  const store = createStore(device, apiUrl, i18n);
  const rehydrated = rehydrateStore(store);

  const stopObservingLanguage = observeStore(store, selectLanguage, (language) => {
    void i18n.changeLanguage(language ?? systemLanguage);
  });

  return {
    apiUrl,
    device,
    i18n,
    store,
    restored: rehydrated.then(() => store.dispatch(restoreSession())),
    async stop() {
      const persistor = await rehydrated;
      stopObservingLanguage();
      store.dispatch(api.util.resetApiState());
      persistor.pause();
      await persistor.flush();
    },
  };
}
