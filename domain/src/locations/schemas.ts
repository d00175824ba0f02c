import { z } from 'zod';

import { idSchema, instantSchema } from '../api';
import { measuredPositionSchema } from '../geo';
import { MINUTE_MS } from '../time';

export const PING_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_PINGS_PER_SYNC = 500;

export const pingSchema = measuredPositionSchema.extend({
  id: idSchema,
  staffId: idSchema,
  at: instantSchema,
  isMocked: z.boolean().nullish(),
});

/** The server applies `pingSchema` to each item, so that a malformed ping is discarded alone. */
export const syncPingsSchema = z.object({
  pings: z.array(z.unknown()).max(MAX_PINGS_PER_SYNC),
});

/** With any status but `enabled`, positions come only from scans and selfies. */
export const trackingStatusSchema = z.object({
  status: z.enum(['enabled', 'permission_denied', 'services_off']),
});

export type PingInput = z.infer<typeof pingSchema>;
export type SyncPingsInput = z.infer<typeof syncPingsSchema>;
export type TrackingStatus = z.infer<typeof trackingStatusSchema>['status'];
