import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';

import type { Identity } from './Identity';

export const nativeIdentity: Identity = {
  createUuid: () => randomUUID(),
  getDeviceModel: () => modelName,
};
