import { z } from 'zod';

import { createTextSchema, idSchema, pageQuerySchema } from '../api';

export const MAX_BROADCAST_LENGTH = 1000;

export const broadcastContentSchema = z.object({
  /** Null addresses every outlet. */
  outletId: idSchema.nullable().default(null),
  body: createTextSchema(MAX_BROADCAST_LENGTH).min(1),
});

export const createBroadcastSchema = broadcastContentSchema.extend({ id: idSchema });

export const recipientQuerySchema = pageQuerySchema.extend({ status: z.enum(['unread', 'read']) });

export type BroadcastContent = z.infer<typeof broadcastContentSchema>;
export type CreateBroadcastInput = z.infer<typeof createBroadcastSchema>;
export type RecipientQuery = z.infer<typeof recipientQuerySchema>;
export type ReadStatus = RecipientQuery['status'];
