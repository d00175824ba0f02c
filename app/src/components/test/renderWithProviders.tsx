import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DeviceProvider } from '../../device/DeviceProvider';
import { createI18n } from '../../i18n';
import { ThemeProvider } from '../../theme';
import { ConfirmProvider } from '../overlays/ConfirmProvider';

export function renderWithProviders(element, { language = 'en' } = {}) {
  const device = createFakeDevice();

  render(
    <DeviceProvider services={device}>
      <I18nextProvider i18n={createI18n(language)}>
        <ThemeProvider preference="light">
          <ConfirmProvider>{element}</ConfirmProvider>
        </ThemeProvider>
      </I18nextProvider>
    </DeviceProvider>,
  );

  return { device };
}
