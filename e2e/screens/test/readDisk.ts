import type { FakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';

/** Returns every key and value of the device's unencrypted storage as one text. */
export async function readDisk({ storage }: FakeDevice) {
  const entries = await storage.multiGet(await storage.getAllKeys());

  return entries.flat().join('\n');
}
