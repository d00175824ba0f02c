/** Importing this module gives a test file its own server and database, and resets the phones. */
import { DEFAULT_TEST_TIME } from '@dinbahi/dev-server/fakeClock';
import { configure } from '@testing-library/react-native';

import { setTime, stopPhones } from './phone';
import { getServer, startServer } from './server';

export * from './builders';
export { setTime, startPhone } from './phone';
export { createApiClient, getServer, readSignInCode } from './server';

configure({ asyncUtilTimeout: 20_000 });

beforeAll(startServer);
beforeEach(async () => {
  // Responses and live updates arrive at any moment, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await setTime(DEFAULT_TEST_TIME);
});
afterEach(stopPhones);
afterAll(() => getServer().stop());
