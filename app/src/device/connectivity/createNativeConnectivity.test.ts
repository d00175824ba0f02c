import NetInfo from '@react-native-community/netinfo';

import { createNativeConnectivity } from './createNativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', async (isConnected, expectedIsOnline) => {
  NetInfo.fetch.mockResolvedValue({ isConnected });

  expect(await createNativeConnectivity().isOnline()).toBe(expectedIsOnline);
});
