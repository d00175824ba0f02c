import { randomUUID } from 'node:crypto';

import type { CreateStaffInput } from '@dinbahi/domain/staff';
import type { LocalDate } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { generateUnusedInviteCodes, getInviteExpiry } from '../invites/inviteCodes';
import { rethrowPhoneConflict } from './rethrowPhoneConflict';

interface NewStaff extends CreateStaffInput {
  outletId: string;
  joinDate: LocalDate;
}

interface StaffBatch {
  businessId: string;
  /** Each `outletId` must belong to `businessId`. */
  records: readonly NewStaff[];
  now: Date;
}

/**
 * Inserts invited records with their outlets and pay terms, in the same number of queries for any
 * count. A record whose `id` exists is skipped. Returns the ids that were inserted.
 */
export async function insertStaff(
  db: Database,
  { businessId, records, now }: StaffBatch,
): Promise<string[]> {
  const inviteCodes = await generateUnusedInviteCodes(db, records.length);
  const inputRows = records.map((record, index) => ({
    ...record,
    id: record.id ?? randomUUID(),
    isField: record.isField ?? false,
    inviteCode: inviteCodes[index],
  }));

  const statement = sql<{ id: string }>`
    with input as (
      select * from jsonb_to_recordset(${JSON.stringify(inputRows)}::jsonb) as input (
        id uuid, name text, phone text, email text, "isField" boolean, "joinDate" date,
        "inviteCode" text, "outletId" uuid,
        "payType" text, "ratePaise" bigint, "otRatePerHourPaise" bigint
      )
    ), inserted_staff as (
      insert into staff (
        id, name, phone, email, is_field, join_date, invite_code,
        business_id, role, status, invite_expires_at, created_at
      )
      select
        id, name, phone, email, "isField", "joinDate", "inviteCode",
        ${businessId}, 'staff', 'invited', ${getInviteExpiry(now)}, ${now}
      from input
      on conflict (id) do nothing
      returning id
    ), inserted_assignments as (
      insert into outlet_assignments (staff_id, effective_from, outlet_id)
      select id, "joinDate", "outletId" from input join inserted_staff using (id)
    ), inserted_pay_terms as (
      insert into pay_terms (staff_id, effective_from, pay_type, rate_paise, ot_rate_per_hour_paise)
      select id, "joinDate", "payType", "ratePaise", "otRatePerHourPaise"
      from input join inserted_staff using (id)
    )
    select id from inserted_staff
  `;

  const { rows } = await statement.execute(db).catch(rethrowPhoneConflict);
  return rows.map(({ id }) => id);
}
