import type {
  DeactivateStaffInput,
  ReactivateStaffInput,
  StaffDetail,
} from '@dinbahi/domain/staff';
import { addDays, type LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { createInvalidInputError } from '../../http/parseInput';
import type { StaffAccess } from '../access';
import { issueInvite, NO_INVITE } from '../invites/inviteCodes';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { changeStaff } from './changeStaff';
import { updateStaffRow } from './queries';
import { deleteSharedCodes } from './sharedCodes';

/** Takes effect at once. For a record that is already inactive, it corrects `endDate`. */
export function deactivateStaff(
  context: ServerContext,
  access: StaffAccess,
  input: DeactivateStaffInput,
): Promise<StaffDetail> {
  return changeStaff(context, access, async ({ transaction, staff, today, recordAuditEvent }) => {
    const endDate = input.endDate ?? staff.endDate ?? today;
    if (staff.status === 'inactive' && endDate === staff.endDate) {
      return;
    }
    if (endDate > today) {
      throw createInvalidInputError({ endDate: 'date_in_future' });
    }
    // Someone who has not started yet leaves before joining, with no employed day.
    if (endDate < staff.joinDate && staff.joinDate <= today) {
      throw createInvalidInputError({ endDate: 'date_before_joining' });
    }

    const lastUnchangedDate = staff.endDate && staff.endDate < endDate ? staff.endDate : endDate;
    await assertPeriodOpen(transaction, {
      staffIds: [staff.id],
      from: addDays(lastUnchangedDate, 1),
    });

    await updateStaffRow(transaction, staff.id, { status: 'inactive', endDate, ...NO_INVITE });
    await deleteSharedCodes(transaction, staff.id);
    await recordAuditEvent({ action: 'staff_deactivated', endDate });
  });
}

async function recordEmploymentGap(
  transaction: Database,
  staffId: string,
  { endDate, rejoinDate }: { endDate: LocalDate; rejoinDate: LocalDate },
): Promise<void> {
  // A person who left again before an earlier rejoin date has a gap that this one replaces.
  const replacedGaps = await transaction
    .deleteFrom('employmentGaps')
    .where('staffId', '=', staffId)
    .where('toDate', '>', endDate)
    .where('fromDate', '<=', rejoinDate)
    .returning('fromDate')
    .execute();
  const startedGap = replacedGaps.find((gap) => gap.fromDate <= endDate);

  const fromDate = startedGap?.fromDate ?? addDays(endDate, 1);
  const toDate = addDays(rejoinDate, -1);
  if (fromDate <= toDate) {
    await transaction.insertInto('employmentGaps').values({ staffId, fromDate, toDate }).execute();
  }
}

/** The days between `endDate` and `rejoinDate` are neither paid nor absent. A repeat changes nothing. */
export function reactivateStaff(
  context: ServerContext,
  access: StaffAccess,
  input: ReactivateStaffInput,
): Promise<StaffDetail> {
  return changeStaff(context, access, async (change) => {
    const { transaction, staff, now, today, recordAuditEvent } = change;
    const { id: staffId, endDate } = staff;
    const { rejoinDate = today } = input;
    if (endDate === null) {
      return;
    }
    if (rejoinDate < endDate) {
      throw createInvalidInputError({ rejoinDate: 'date_before_start' });
    }

    const from = rejoinDate === endDate ? addDays(endDate, 1) : rejoinDate;
    await assertPeriodOpen(transaction, { staffIds: [staffId], from });

    const status = staff.userId ? 'active' : 'invited';
    await updateStaffRow(transaction, staffId, { status, endDate: null });
    await recordEmploymentGap(transaction, staffId, { endDate, rejoinDate });
    if (status === 'invited') {
      // An invite grants the staff role only.
      await updateStaffRow(transaction, staffId, { role: 'staff' });
      await issueInvite(transaction, staffId, now);
    }
    await recordAuditEvent({ action: 'staff_reactivated', rejoinDate });
  });
}
