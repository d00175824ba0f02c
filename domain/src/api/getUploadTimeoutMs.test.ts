import { expect, it } from 'vitest';

import { getUploadTimeoutMs } from './getUploadTimeoutMs';

it.each([
  [2_000, 61_000],
  [10_000_000, 1_310_000],
])('gives an upload of %i bytes %i ms', (sizeBytes, expectedMs) => {
  expect(getUploadTimeoutMs(sizeBytes)).toBe(expectedMs);
});
