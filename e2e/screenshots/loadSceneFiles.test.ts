import { expect, it } from 'vitest';

import { loadSceneFiles } from './loadSceneFiles';

it('returns one entry for two scenes of the same file', async () => {
  const sceneFiles = await loadSceneFiles(['account/owner', 'account/staff']);

  expect(sceneFiles).toMatchObject([
    { name: 'account', scenes: [{ name: 'owner' }, { name: 'staff' }] },
  ]);
});

it('returns a scene once when two filters match it', async () => {
  expect(await loadSceneFiles(['account', 'account/staff'])).toEqual(
    await loadSceneFiles(['account']),
  );
});

it('rejects an unknown scene beside a known one', async () => {
  await expect(loadSceneFiles(['account/owner', 'account/unknown'])).rejects.toThrow(
    'No scene matches filter=account/unknown',
  );
});
