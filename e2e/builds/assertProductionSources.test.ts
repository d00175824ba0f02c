import { expect, it } from 'vitest';

import { assertProductionSources } from './assertProductionSources';

const BUILD = { name: 'android', entryPath: '/app/index.tsx' };

it.each([
  '/dev/app/src/fakes/createFakeDevice.ts',
  '/e2e/launchChromium.ts',
  '/app/src/theme/themes.test.ts',
  '/app/src/device/test/builders.ts',
])('rejects a build that holds %s', (sourcePath) => {
  const sourcePaths = ['/app/index.tsx', sourcePath];

  expect(() => assertProductionSources({ ...BUILD, sourcePaths })).toThrow(sourcePath);
});

it('rejects a build with no sources', () => {
  expect(() => assertProductionSources({ ...BUILD, sourcePaths: [] })).toThrow('entryPath');
});

it("accepts a library's directory named test", () => {
  const sourcePaths = ['/app/index.tsx', '/node_modules/library/test/index.js'];

  expect(() => assertProductionSources({ ...BUILD, sourcePaths })).not.toThrow();
});
