import {
  isScheduledDay,
  type MarkDayInput,
  type MarkRangeInput,
} from '@dinbahi/domain/corrections';

import type { ServerContext } from '../../context';
import { createInvalidInputError } from '../../http/parseInput';
import { createForbiddenError, type OutletAccess, type StaffAccess } from '../access';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import { lockStaff } from '../attendance/lockStaff';
import { publishStaffChange } from '../staff/publishStaffChange';
import { applyCorrections } from './applyCorrections';
import { listSupervisedStaff } from './listSupervisedStaff';

/** Sets the class of many people for one day. */
export async function markDay(
  context: ServerContext,
  access: OutletAccess,
  { date, marks, reason }: MarkDayInput,
): Promise<void> {
  const { membership, outlet } = access;
  const staff = await listSupervisedStaff(context, access);
  const staffIds = new Set(staff.map(({ staffId }) => staffId));
  if (!marks.every(({ staffId }) => staffIds.has(staffId))) {
    throw createForbiddenError(`every staffId to be another person of outletId=${outlet.id}`);
  }

  await context.db.transaction().execute((transaction) =>
    applyCorrections(transaction, membership, {
      changes: marks.map(({ staffId, ...change }) => ({ staffId, date, change })),
      range: { from: date, to: date },
      reason,
      now: context.clock.now(),
    }),
  );

  context.realtime.publish({
    topic: 'attendance',
    businessId: outlet.businessId,
    outletId: outlet.id,
  });
}

/** Sets one person's class for a range, except on days off and leave. Returns the day count. */
export async function markRange(
  context: ServerContext,
  { membership, staff }: StaffAccess,
  { from, to, reason, ...change }: MarkRangeInput,
): Promise<number> {
  const now = context.clock.now();
  const range = { from, to };

  const dayCount = await context.db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staff.id]);
    const getDays = await loadAttendanceDays(transaction, {
      businessId: staff.businessId,
      staffIds: [staff.id],
      range,
      nowMs: now.getTime(),
    });

    const days = getDays(staff.id);
    if (days.some(({ phase }) => phase === 'future')) {
      throw createInvalidInputError({ to: 'date_in_future' });
    }

    const changes = days
      .filter(isScheduledDay)
      .map(({ date }) => ({ staffId: staff.id, date, change }));
    await applyCorrections(transaction, membership, { changes, range, reason, now });

    return changes.length;
  });

  publishStaffChange(context.realtime, staff, ['attendance']);
  return dayCount;
}
