import type { Membership } from '@dinbahi/domain/auth';
import type { StaffStatus } from '@dinbahi/domain/staff';
import type { Clock } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/preparedStatements';
import { selectBusinessDate, selectOutletIdOnDate } from './selectCurrentOutletId';
import { hashSessionToken } from './sessionToken';

/** A ServerContext, or `{ db: transaction, clock }` inside a transaction. */
export interface AccessContext {
  db: Database;
  clock: Clock;
}

export type ActorMembership = Omit<Membership, 'outletName'>;

/** The sender of a request, with the access that its session has at that moment. */
export interface Actor {
  userId: string;
  sessionId: string;
  /** The only staff record that the session opens, if it came from a shared code. */
  scopeStaffId: string | null;
  memberships: ActorMembership[];
  deactivatedBusinessIds: string[];
}

/** With a null `status`, the user has no staff record and the membership columns are null too. */
interface ActorRow extends ActorMembership, Pick<Actor, 'userId' | 'sessionId' | 'scopeStaffId'> {
  status: StaffStatus | null;
}

const selectActorRows = prepareStatement(
  'select_actor_rows',
  sql<ActorRow>`
    select
      sessions.id as session_id, sessions.user_id, sessions.scope_staff_id,
      staff.id as staff_id, staff.name as staff_name, staff.role, staff.is_field, staff.status,
      staff.business_id, businesses.name as business_name,
      businesses.time_zone, businesses.pay_cycle_day,
      ${selectOutletIdOnDate(selectBusinessDate(sql<Date>`$2`))} as outlet_id
    from sessions
    left join staff on staff.user_id = sessions.user_id
      and (sessions.scope_staff_id is null or sessions.scope_staff_id = staff.id)
    left join businesses on businesses.id = staff.business_id
    where sessions.token_hash = $1
    order by staff.created_at, businesses.name, staff.id
  `,
);

/** Runs on every request, so it makes one query. Returns undefined for an invalid token. */
export async function findActor(
  { db, clock }: AccessContext,
  token: string,
): Promise<Actor | undefined> {
  const { rows } = await selectActorRows(db, [hashSessionToken(token), clock.now()]);
  const [session] = rows;

  // A shared-code session ends when its staff record is linked to another user.
  if (!session || (session.scopeStaffId && !session.status)) {
    return undefined;
  }

  return {
    userId: session.userId,
    sessionId: session.sessionId,
    scopeStaffId: session.scopeStaffId,
    memberships: rows
      .filter((row) => row.status === 'active')
      .map(({ userId, sessionId, scopeStaffId, status, ...membership }) => membership),
    deactivatedBusinessIds: rows
      .filter((row) => row.status === 'inactive')
      .map((row) => row.businessId),
  };
}
