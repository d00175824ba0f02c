import { App } from '@dinbahi/app/src/App';
import { createAppRuntime } from '@dinbahi/app/src/redux/createAppRuntime';
import { registerBackgroundTasks } from '@dinbahi/app/src/tasks/registerBackgroundTasks';
import type { ComponentType, ReactElement } from 'react';

import type { FakeDevice } from '../fakes/createFakeDevice';
import { blockRequestsWhileOffline } from './blockRequestsWhileOffline';
import { createBrowserDevice } from './createBrowserDevice';
import type { PreviewSettings } from './PreviewSettings';

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
    /** For the control panel in the parent window, and for browser automation. */
    previewDevice: FakeDevice;
  }
}

export function createPhoneRoot(): ComponentType {
  const settings = window.previewSettings;
  const apiUrl = settings?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Start the preview with `npm run dev`.');
  }

  const device = createBrowserDevice(window.name || 'phone-1');
  window.previewDevice = device;
  if (settings) {
    device.clock.setTime(settings.startTimeMs);
  }
  if (settings?.token) {
    void device.tokenStorage.setToken(settings.token);
  }

  blockRequestsWhileOffline(device.connectivity);
  const runtime = createAppRuntime(device, apiUrl);
  registerBackgroundTasks(runtime);

  return function PhoneRoot(): ReactElement {
    return <App runtime={runtime} />;
  };
}
