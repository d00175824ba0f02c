import type { AuditEvent } from '@dinbahi/domain/audit';
import type { StaffDetail } from '@dinbahi/domain/staff';
import { type LocalDate, toLocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { redactInvite } from './accessControl';
import { publishStaffChange } from './publishStaffChange';
import { loadStaffDetail } from './queries';

/** A live connection was authorised with these fields, so a change to one of them closes it. */
const ACCESS_FIELDS = ['status', 'role', 'outletId', 'phone'] as const;

export interface StaffChange {
  transaction: Database;
  /** The record before the change. */
  staff: StaffDetail;
  now: Date;
  today: LocalDate;
  recordAuditEvent: (event: AuditEvent) => Promise<void>;
}

/** Runs `applyChange` in a transaction that locks the record, and then publishes the change. */
export async function changeStaff(
  { db, clock, realtime }: ServerContext,
  access: StaffAccess,
  applyChange: (change: StaffChange) => Promise<void>,
): Promise<StaffDetail> {
  const staffId = access.staff.id;
  const now = clock.now();
  const today = toLocalDate(now.getTime(), access.membership.timeZone);

  const { previous, next } = await db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staffId]);
    const staff = await loadStaffDetail(transaction, staffId, today);

    await applyChange({
      transaction,
      staff,
      now,
      today,
      recordAuditEvent: (event) => recordStaffAuditEntry(transaction, access, event, now),
    });
    return { previous: staff, next: await loadStaffDetail(transaction, staffId, today) };
  });

  publishStaffChange(realtime, next);
  if (previous.outletId !== next.outletId) {
    publishStaffChange(realtime, previous, ['staff', 'attendance', 'outlets']);
  }
  if (ACCESS_FIELDS.some((field) => previous[field] !== next[field])) {
    realtime.disconnectStaff(staffId);
  }
  return redactInvite(access.membership.role, next);
}
