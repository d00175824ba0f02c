import { z } from 'zod';

import { idSchema, instantSchema } from '../api';
import { measuredPositionSchema } from '../geo';

export const createSelfieRequestSchema = z.object({ id: idSchema });

export const selfieDetailsSchema = measuredPositionSchema.extend({
  /** Both instants are by the phone's clock. */
  takenAt: instantSchema,
  sentAt: instantSchema,
  isMocked: z.boolean().default(false),
});

export type CreateSelfieRequestInput = z.infer<typeof createSelfieRequestSchema>;
export type SelfieDetails = z.infer<typeof selfieDetailsSchema>;
