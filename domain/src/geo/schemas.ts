import { z } from 'zod';

const MAX_REPORTED_ACCURACY_M = 10_000_000;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const measuredPositionSchema = positionSchema.extend({
  accuracyM: z.number().min(0).max(MAX_REPORTED_ACCURACY_M),
});

export type Position = z.infer<typeof positionSchema>;
export type MeasuredPosition = z.infer<typeof measuredPositionSchema>;
