import { type Insertable, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';

/** Like `recordAuditEntry`, in one query for any number of entries. */
export async function recordAuditEntries(
  transaction: Database,
  entries: Insertable<Tables['auditEntries']>[],
): Promise<void> {
  await sql`
    insert into audit_entries (business_id, actor_staff_id, subject_staff_id, event, created_at)
    select * from json_to_recordset(${JSON.stringify(entries)}) as entry(
      "businessId" uuid, "actorStaffId" uuid, "subjectStaffId" uuid, event jsonb,
      "createdAt" timestamptz
    )
  `.execute(transaction);
}
