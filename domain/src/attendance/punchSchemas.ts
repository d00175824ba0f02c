import { z } from 'zod';

import { createTextSchema, type FieldErrors, idSchema, instantSchema } from '../api';
import { measuredPositionSchema } from '../geo';
import { checkpointSecretSchema } from './checkpointCode';
import type { PunchRejectionReason } from './errorCodes';
import type { PunchKind } from './punchKinds';

const MAX_PUNCHES_PER_SYNC = 500;

export const punchSchema = measuredPositionSchema.extend({
  id: idSchema,
  staffId: idSchema,
  checkpointId: idSchema,
  secret: checkpointSecretSchema,
  at: instantSchema,
  isMocked: z.boolean().nullish(),
  deviceModel: createTextSchema(200).nullish(),
  installationId: createTextSchema(200).nullish(),
});

/** The server applies `punchSchema` to each item, so that a malformed punch is rejected alone. */
export const syncPunchesSchema = z.object({
  sentAt: instantSchema,
  punches: z.array(z.unknown()).max(MAX_PUNCHES_PER_SYNC),
});

export type PunchInput = z.infer<typeof punchSchema>;
export type SyncPunchesInput = z.infer<typeof syncPunchesSchema>;

export type PunchResult =
  | { id: string; status: 'valid'; kind: PunchKind }
  | {
      /** Null if the item had no string `id`. */
      id: string | null;
      status: 'rejected';
      reason: PunchRejectionReason | 'forbidden';
      fieldErrors?: FieldErrors;
    };

/** Response of `POST /punches/sync`, in the order of the request's `punches`. */
export interface SyncPunchesResult {
  results: PunchResult[];
}
