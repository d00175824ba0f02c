import { preventAutoHideAsync } from 'expo-splash-screen';

import { createNativeSplash } from './createNativeSplash';

jest.mock('expo-splash-screen');

it('keeps the launch screen visible from its creation', () => {
  createNativeSplash();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});
