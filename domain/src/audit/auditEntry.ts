import type { z } from 'zod';

import { idSchema, pageQuerySchema, type Paged } from '../api';
import type { AuditEvent } from './auditEvent';

export const auditQuerySchema = pageQuerySchema.extend({
  /** Keeps the changes made to this person, and those made by them. */
  staffId: idSchema.optional(),
});

export type AuditQuery = z.infer<typeof auditQuerySchema>;

export interface AuditEntry {
  id: number;
  actorName: string;
  /** Null for a change that is not about one person. */
  subjectName: string | null;
  event: AuditEvent;
  createdAt: string;
}

export interface AuditEntryPage extends Paged {
  entries: AuditEntry[];
}
