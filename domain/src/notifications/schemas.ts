import { z } from 'zod';

import { idSchema } from '../api';

/** The most notifications that a phone is given at once, and that it acknowledges in one request. */
export const MAX_NOTIFICATION_BATCH_SIZE = 20;

export const acknowledgeNotificationsSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_NOTIFICATION_BATCH_SIZE),
});
