import { z } from 'zod';

import { createTextSchema } from './fieldSchemas';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const pageQuerySchema = z.object({
  cursor: createTextSchema(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

/** A paged response has this field beside its named list. It is null on the last page. */
export interface Paged {
  nextCursor: string | null;
}
