import {
  getDefaultEffectiveFrom,
  type SetOwnScheduleInput,
  type SetPayTermsInput,
  type StaffDetail,
  type TransferStaffInput,
} from '@dinbahi/domain/staff';
import { getEffectiveEntry, type LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import { createInvalidInputError } from '../../http/parseInput';
import type { StaffAccess } from '../access';
import { rebuildAttendanceDays } from '../attendance/rebuildAttendanceDays';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { changeStaff, type StaffChange } from './changeStaff';
import { lockOutlet } from './lockOutlet';

async function resolveEffectiveFrom(
  { transaction, staff, today }: StaffChange,
  requestedDate: LocalDate | undefined,
): Promise<LocalDate> {
  const from = requestedDate ?? getDefaultEffectiveFrom(staff.joinDate, today);
  if (from < staff.joinDate) {
    throw createInvalidInputError({ effectiveFrom: 'date_before_joining' });
  }

  await assertPeriodOpen(transaction, { staffIds: [staff.id], from });
  return from;
}

function rebuildDays({ transaction, staff }: StaffChange, from: LocalDate): Promise<void> {
  return rebuildAttendanceDays(transaction, {
    businessId: staff.businessId,
    staffIds: [staff.id],
    from,
  });
}

/** The terms apply until the next entry, so correcting an earlier rate keeps a later raise. */
export function setPayTerms(
  context: ServerContext,
  access: StaffAccess,
  input: SetPayTermsInput,
): Promise<StaffDetail> {
  const { effectiveFrom: requestedDate, ...next } = input;

  return changeStaff(context, access, async (change) => {
    const { transaction, staff, recordAuditEvent } = change;
    const effectiveFrom = await resolveEffectiveFrom(change, requestedDate);
    const { payType, ratePaise, otRatePerHourPaise } = getEffectiveEntry(
      staff.payHistory,
      effectiveFrom,
    );
    const previous = { payType, ratePaise, otRatePerHourPaise };

    await transaction
      .insertInto('payTerms')
      .values({ staffId: staff.id, effectiveFrom, ...next })
      .onConflict((conflict) => conflict.columns(['staffId', 'effectiveFrom']).doUpdateSet(next))
      .execute();
    await recordAuditEvent({ action: 'pay_changed', effectiveFrom, previous, next });
  });
}

/** The schedule applies until the next entry. */
export function setOwnSchedule(
  context: ServerContext,
  access: StaffAccess,
  input: SetOwnScheduleInput,
): Promise<StaffDetail> {
  const { schedule } = input;

  return changeStaff(context, access, async (change) => {
    const { transaction, staff, recordAuditEvent } = change;
    const effectiveFrom = await resolveEffectiveFrom(change, input.effectiveFrom);

    await transaction
      .insertInto('staffSchedules')
      .values({ staffId: staff.id, effectiveFrom, schedule })
      .onConflict((conflict) =>
        conflict.columns(['staffId', 'effectiveFrom']).doUpdateSet({ schedule }),
      )
      .execute();
    await rebuildDays(change, effectiveFrom);
    await recordAuditEvent({ action: 'schedule_changed', effectiveFrom, schedule });
  });
}

/** Replaces any later transfer, so that a transfer made by mistake can be undone. */
export function transferStaff(
  context: ServerContext,
  access: StaffAccess,
  input: TransferStaffInput,
): Promise<StaffDetail> {
  const { outletId } = input;

  return changeStaff(context, access, async (change) => {
    const { transaction, staff, recordAuditEvent } = change;
    const outlet = await lockOutlet(transaction, staff.businessId, outletId);
    const effectiveFrom = await resolveEffectiveFrom(change, input.effectiveFrom);

    await transaction
      .deleteFrom('outletAssignments')
      .where('staffId', '=', staff.id)
      .where('effectiveFrom', '>=', effectiveFrom)
      .execute();
    await transaction
      .insertInto('outletAssignments')
      .values({ staffId: staff.id, effectiveFrom, outletId })
      .execute();

    // The new outlet has final runs of its own.
    await assertPeriodOpen(transaction, { staffIds: [staff.id], from: effectiveFrom });
    await rebuildDays(change, effectiveFrom);
    await recordAuditEvent({ action: 'staff_transferred', effectiveFrom, outletName: outlet.name });
  });
}
