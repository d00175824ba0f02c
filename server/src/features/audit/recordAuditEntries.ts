import type { AuditEvent } from '@dinbahi/domain/audit';
import { type Insertable, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { StaffAccess } from '../access';

type NewAuditEntry = Insertable<Tables['auditEntries']>;

/** Call this in the transaction that makes the change, so that neither is stored without the other. */
export async function recordAuditEntries(
  transaction: Database,
  entries: NewAuditEntry[],
): Promise<void> {
  await sql`
    insert into audit_entries (business_id, actor_staff_id, subject_staff_id, event, created_at)
    select * from json_to_recordset(${JSON.stringify(entries)}) as entry(
      "businessId" uuid, "actorStaffId" uuid, "subjectStaffId" uuid, event jsonb,
      "createdAt" timestamptz
    )
  `.execute(transaction);
}

export function recordAuditEntry(transaction: Database, entry: NewAuditEntry): Promise<void> {
  return recordAuditEntries(transaction, [entry]);
}

/** Records what `membership` did to `staff`. */
export function recordStaffAuditEntry(
  transaction: Database,
  { membership, staff }: StaffAccess,
  event: AuditEvent,
  createdAt: Date,
): Promise<void> {
  return recordAuditEntry(transaction, {
    businessId: staff.businessId,
    actorStaffId: membership.staffId,
    subjectStaffId: staff.id,
    event,
    createdAt,
  });
}
