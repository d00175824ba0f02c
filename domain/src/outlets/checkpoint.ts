import { z } from 'zod';

import { idSchema, nameSchema } from '../api';

export const checkpointSchema = z.object({ name: nameSchema });
export const createCheckpointSchema = checkpointSchema.extend({ id: idSchema.optional() });

export type CheckpointInput = z.infer<typeof checkpointSchema>;
export type CreateCheckpointInput = z.infer<typeof createCheckpointSchema>;

export interface Checkpoint {
  id: string;
  outletId: string;
  name: string;
  secret: string;
  /** Null until a relocation; the outlet's centre applies until then. */
  lat: number | null;
  lng: number | null;
  relocateUntil: string | null;
  active: boolean;
}

/** Response of `GET /outlets/:outletId/checkpoints`: the active ones, oldest first. */
export interface CheckpointList {
  checkpoints: Checkpoint[];
}
