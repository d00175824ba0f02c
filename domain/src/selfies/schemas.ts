import { z } from 'zod';

import { instantSchema } from '../api';
import { measuredPositionSchema } from '../geo';

/** About 100 kB as a JPEG, which a 2G link uploads within a minute. */
export const SELFIE_MAX_SIDE_PX = 1024;
export const SELFIE_MAX_BYTES = 5 * 1024 * 1024;

// `z.coerce.number()` would read an empty part as 0.
const numberPartSchema = z.string().trim().min(1).transform(Number);

/** The text parts of the multipart upload. Both instants are by the phone's clock. */
export const selfieDetailsSchema = z.object({
  takenAt: instantSchema,
  sentAt: instantSchema,
  lat: numberPartSchema.pipe(measuredPositionSchema.shape.lat),
  lng: numberPartSchema.pipe(measuredPositionSchema.shape.lng),
  accuracyM: numberPartSchema.pipe(measuredPositionSchema.shape.accuracyM),
  isMocked: z.stringbool().default(false),
});
