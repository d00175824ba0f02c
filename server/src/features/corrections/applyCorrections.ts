import { sql } from 'kysely';

import type { Database } from '../../db/database';
import type { ActorMembership } from '../access';
import { recordAuditEntries } from '../audit/recordAuditEntries';
import { deleteOffDutyPings } from '../locations/deleteOffDutyPings';
import { type ChangeSet, resolveCorrections } from './resolveCorrections';

/** Stores and audits corrections made by `membership`. Each replaces its day's earlier correction. */
export async function applyCorrections(
  transaction: Database,
  membership: ActorMembership,
  { reason, ...changeSet }: Omit<ChangeSet, 'businessId'> & { reason: string },
): Promise<void> {
  const { businessId } = membership;
  const corrections = await resolveCorrections(transaction, { ...changeSet, businessId });
  const records = corrections.map(({ staffId, date, correction }) => ({
    staffId,
    date,
    ...correction,
  }));

  await sql`
    insert into attendance_corrections
      (staff_id, date, class, in_at, out_at, break_min, reason, corrected_by_name, corrected_at)
    select "staffId", date, class, to_timestamp("inMs" / 1000), to_timestamp("outMs" / 1000),
      coalesce("breakMin", 0), ${reason}, ${membership.staffName}, ${changeSet.now}
    from json_to_recordset(${JSON.stringify(records)}) as record(
      "staffId" uuid, date date, class text, "inMs" float8, "outMs" float8, "breakMin" integer
    )
    on conflict (staff_id, date) do update set
      class = excluded.class, in_at = excluded.in_at, out_at = excluded.out_at,
      break_min = excluded.break_min, reason = excluded.reason,
      corrected_by_name = excluded.corrected_by_name, corrected_at = excluded.corrected_at
  `.execute(transaction);

  const staffIds = records.map(({ staffId }) => staffId);
  await deleteOffDutyPings(transaction, { businessId, staffIds, range: changeSet.range });

  await recordAuditEntries(
    transaction,
    corrections.map(({ staffId, date, change, previousClass }) => ({
      businessId,
      actorStaffId: membership.staffId,
      subjectStaffId: staffId,
      event: { action: 'attendance_corrected', date, previousClass, change, reason },
      createdAt: changeSet.now,
    })),
  );
}
