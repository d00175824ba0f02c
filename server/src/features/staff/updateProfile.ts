import type { StaffDetail, UpdateStaffInput } from '@dinbahi/domain/staff';
import type { LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import { createInvalidInputError } from '../../http/parseInput';
import type { StaffAccess } from '../access';
import { issueInvite, NO_INVITE } from '../invites/inviteCodes';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { requireAccessControl } from './accessControl';
import { changeStaff, type StaffChange } from './changeStaff';
import { updateStaffRow } from './queries';
import { rethrowPhoneConflict } from './rethrowPhoneConflict';
import { deleteSharedCodesAndSessions } from './sharedCodes';

/** Signs out whoever entered a code that was sent to the previous number. */
async function applyPhoneChange(
  { transaction, staff, recordAuditEvent }: StaffChange,
  phone: string | null,
): Promise<void> {
  await deleteSharedCodesAndSessions(transaction, staff.id);

  // A user with no e-mail address was created by a shared code, and exists only for this record.
  await transaction
    .updateTable('users')
    .set({ phone })
    .where('id', '=', staff.userId)
    .where('email', 'is', null)
    .execute();
  await recordAuditEvent({ action: 'phone_changed', previous: staff.phone, next: phone });
}

async function revokeSentInvite({ transaction, staff, now }: StaffChange): Promise<void> {
  if (staff.status === 'invited') {
    await issueInvite(transaction, staff.id, now);
  } else {
    await updateStaffRow(transaction, staff.id, NO_INVITE);
  }
}

async function applyJoinDateChange(
  { transaction, staff, recordAuditEvent }: StaffChange,
  joinDate: LocalDate,
): Promise<void> {
  if (staff.endDate && staff.endDate < joinDate) {
    throw createInvalidInputError({ joinDate: 'invalid_date' });
  }

  // The first entries follow an earlier join date, so that a change from that date replaces them.
  for (const table of ['payTerms', 'outletAssignments'] as const) {
    const firstDate = transaction
      .selectFrom(table)
      .select('effectiveFrom')
      .where('staffId', '=', staff.id)
      .orderBy('effectiveFrom')
      .limit(1);
    await transaction
      .updateTable(table)
      .set({ effectiveFrom: joinDate })
      .where('staffId', '=', staff.id)
      .where('effectiveFrom', '=', firstDate)
      .where('effectiveFrom', '>', joinDate)
      .execute();
  }

  // The check reads the outlet assignment, so it runs after the assignment has moved.
  const from = joinDate < staff.joinDate ? joinDate : staff.joinDate;
  await assertPeriodOpen(transaction, { staffIds: [staff.id], from });
  await recordAuditEvent({ action: 'join_date_changed', previous: staff.joinDate, next: joinDate });
}

export function updateProfile(
  context: ServerContext,
  access: StaffAccess,
  input: UpdateStaffInput,
): Promise<StaffDetail> {
  return changeStaff(context, access, async (change) => {
    const { transaction, staff, recordAuditEvent } = change;
    const { name, phone, email, isField, joinDate } = { ...staff, ...input };

    if (phone !== staff.phone || email !== staff.email) {
      requireAccessControl(access.membership.role, staff);
    }
    if (phone !== staff.phone) {
      await applyPhoneChange(change, phone);
    }
    if (email !== staff.email) {
      await recordAuditEvent({ action: 'email_changed', previous: staff.email, next: email });
    }
    if ((staff.phone && phone !== staff.phone) || (staff.email && email !== staff.email)) {
      await revokeSentInvite(change);
    }
    if (joinDate !== staff.joinDate) {
      await applyJoinDateChange(change, joinDate);
    }

    const profile = { name, phone, email, isField, joinDate };
    await updateStaffRow(transaction, staff.id, profile).catch(rethrowPhoneConflict);
  });
}
