import type { SignInRequest } from '@dinbahi/domain/auth';
import { DAY_MS, MINUTE_MS } from '@dinbahi/domain/time';
import { sql, type NotNull } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { notifySupervisors } from '../notifications/notify';

const REQUEST_LIFETIME_MS = DAY_MS;

/** A request repeated sooner than this does not notify the owner again. */
const MIN_REPEAT_INTERVAL_MS = 5 * MINUTE_MS;

interface RequestingStaff {
  businessId: string;
  name: string;
}

/** Skips a record that has an unexpired shared code: its owner has already answered. */
async function upsertRequests(db: Database, phone: string, now: Date): Promise<RequestingStaff[]> {
  const { rows } = await sql<RequestingStaff>`
    with requests as (
      insert into sign_in_requests (staff_id, requested_at)
      select id, ${now}::timestamptz from staff
      where phone = ${phone} and role <> 'owner' and status <> 'inactive' and not exists (
        select from sign_in_codes
        where staff_id = staff.id and auth_id = staff.phone and expires_at > ${now}
      )
      on conflict (staff_id) do update set requested_at = excluded.requested_at
      where sign_in_requests.requested_at <= ${new Date(now.getTime() - MIN_REPEAT_INTERVAL_MS)}
      returning staff_id
    )
    select staff.business_id, staff.name from requests join staff on staff.id = requests.staff_id
  `.execute(db);

  return rows;
}

/** Asks the owner of each staff record with this number to share a code. */
export async function createSignInRequests(context: ServerContext, phone: string): Promise<void> {
  const requestingStaff = await upsertRequests(context.db, phone, context.clock.now());

  for (const { businessId, name } of requestingStaff) {
    context.realtime.publish({ topic: 'signInRequests', businessId });
    await notifySupervisors(
      context,
      { businessId, outletId: null },
      { type: 'sign_in_requested', staffName: name },
    );
  }
}

export async function listSignInRequests(
  { db, clock }: ServerContext,
  businessId: string,
): Promise<SignInRequest[]> {
  const rows = await db
    .selectFrom('signInRequests')
    .innerJoin('staff', 'staff.id', 'signInRequests.staffId')
    .select(['staffId', 'name as staffName', 'phone', 'requestedAt'])
    .where('businessId', '=', businessId)
    .where('status', '<>', 'inactive')
    .where('phone', 'is not', null)
    .where('requestedAt', '>', new Date(clock.now().getTime() - REQUEST_LIFETIME_MS))
    .orderBy('requestedAt', 'desc')
    .$narrowType<{ phone: NotNull }>()
    .execute();

  return rows.map((row) => ({ ...row, requestedAt: row.requestedAt.toISOString() }));
}

export async function deleteSignInRequest(db: Database, staffId: string): Promise<void> {
  await db.deleteFrom('signInRequests').where('staffId', '=', staffId).execute();
}
