import { AppState } from 'react-native';

import { nativeAppState } from './nativeAppState';

it('reports background and active, but not the inactive state between them', () => {
  const reportedStates = [];
  nativeAppState.subscribe((isForeground) => reportedStates.push(isForeground));
  const emitChange = AppState.addEventListener.mock.lastCall[1];

  ['inactive', 'background', 'active'].forEach((state) => emitChange(state));

  expect(reportedStates).toEqual([false, true]);
});
