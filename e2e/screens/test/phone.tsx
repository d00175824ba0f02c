import { App } from '@dinbahi/app/src/App';
import { createAppRuntime, type AppRuntime } from '@dinbahi/app/src/redux/createAppRuntime';
import { createFakeDevice, type FakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { act, cleanup, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createScreenDriver } from './createScreenDriver';
import { getServer, readSignInCode } from './server';
import { startNetworkProxy, type NetworkCondition, type NetworkProxy } from './startNetworkProxy';

interface PhoneState {
  testId: string;
  device: FakeDevice;
  network: NetworkProxy;
  /** Undefined while the app is not running. */
  runtime?: AppRuntime;
}

const phones: PhoneState[] = [];
let currentTime: string;

/** Testing Library fires events only in the latest tree, so all phones share one. */
function buildTree() {
  return (
    <View>
      {phones.map(({ testId, runtime }) => (
        <View key={testId} testID={testId}>
          {runtime && <App runtime={runtime} />}
        </View>
      ))}
    </View>
  );
}

async function launchApp(phone: PhoneState) {
  await act(async () => {
    phone.runtime = createAppRuntime(phone.device, phone.network.url);
    await phone.runtime.restored;
  });
  await act(async () => screen.rerender(buildTree()));
}

async function closeApp(phone: PhoneState) {
  const { runtime } = phone;
  phone.runtime = undefined;
  screen.rerender(buildTree());
  await act(async () => runtime?.stop());
}

/** Freezes the clock of the server and of every phone at an ISO instant. */
export async function setTime(time: string) {
  currentTime = time;

  await act(async () => {
    await getServer().setTime(time);
    for (const { device, runtime } of phones) {
      device.clock.setTime(time);
      // Any action makes `useNow` read the clock again.
      runtime?.store.dispatch({ type: 'test/timeChanged' });
    }
  });
}

/**
 * Launches the app on a new fake device, signed in if `user` is given.
 * `prepareDevice` runs before the launch.
 */
export async function startPhone(
  user?: { token: string },
  prepareDevice?: (device: FakeDevice) => unknown,
) {
  const device = createFakeDevice();
  device.clock.setTime(currentTime);
  if (user) {
    await device.tokenStorage.setToken(user.token);
  }
  await prepareDevice?.(device);

  if (phones.length === 0) {
    render(buildTree());
  }
  const network = await startNetworkProxy(getServer().url);
  const phone: PhoneState = { testId: `phone-${phones.length}`, device, network };
  phones.push(phone);
  await launchApp(phone);

  const driver = createScreenDriver(phone.testId);

  async function setForeground(isForeground: boolean) {
    await act(async () => device.appState.setForeground(isForeground));
  }

  return {
    ...driver,
    device,
    requests: network.requests,
    countRequests: (pattern: RegExp) =>
      network.requests.filter((request) => pattern.test(request)).length,
    getRuntime: () => phone.runtime,
    closeApp: () => closeApp(phone),
    /** Launches the app again with only what is on the device's disk. */
    async restartApp() {
      await closeApp(phone);
      await launchApp(phone);
    },
    setForeground,
    /** Leaves the app and opens it again, as a visit to the system's Settings does. */
    async leaveAndReturn() {
      await setForeground(false);
      await setForeground(true);
    },
    async setNetwork(condition: NetworkCondition) {
      network.setCondition(condition);
      await act(async () => device.connectivity.setOnline(condition !== 'offline'));
    },
    async signIn(email: string) {
      await driver.fillField('Phone number or e-mail', email);
      await driver.press('Get code');
      await driver.findByText('Enter the code');
      await driver.fillField('6-digit code', await readSignInCode(email));
      await driver.press('Sign in');
    },
    async signOut() {
      await driver.openTab(/^(Me|More)$/);
      await driver.press('Sign out');
      await driver.findByText('Sign out of Dinbahi?');
      await driver.press('Sign out');
    },
    /** Opens the date or time field `label`, and picks `YYYY-MM-DD` or `HH:mm`. */
    async pickDateOrTime(label: string | RegExp, value: string) {
      await driver.press(label);
      await act(async () => device.dateTimePicker.pick(value));
    },
    /** Waits for the camera, and shows it a QR code. */
    async scanQrCode(payload: string) {
      await driver.findByTestId('qr-scanner');
      await act(async () => device.camera.emitQrFrame(payload));
    },
  };
}

export async function stopPhones() {
  cleanup();
  for (const { runtime, network } of phones.splice(0)) {
    await runtime?.stop();
    await network.stop();
  }
}
