import type { CorrectDayInput } from '@dinbahi/domain/corrections';
import type { LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { assertPeriodOpen } from '../payroll/assertPeriodOpen';
import { publishStaffChange } from '../staff/publishStaffChange';
import { applyCorrections } from './applyCorrections';

export async function correctDay(
  context: ServerContext,
  { membership, staff }: StaffAccess,
  date: LocalDate,
  { reason, ...change }: CorrectDayInput,
): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    await applyCorrections(transaction, membership, {
      changes: [{ staffId: staff.id, date, change }],
      range: { from: date, to: date },
      reason,
      now: context.clock.now(),
    });

    // Approving a request afterwards would overwrite this correction.
    await transaction
      .updateTable('correctionRequests')
      .set({ status: 'superseded' })
      .where('staffId', '=', staff.id)
      .where('date', '=', date)
      .where('status', '=', 'pending')
      .execute();
  });

  publishStaffChange(context.realtime, staff, ['attendance']);
}

/** Returns the day to what its scans say. */
export async function removeCorrection(
  context: ServerContext,
  access: StaffAccess,
  date: LocalDate,
): Promise<void> {
  const { staff } = access;

  await context.db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staff.id]);
    await assertPeriodOpen(transaction, { staffIds: [staff.id], from: date });

    const { numDeletedRows } = await transaction
      .deleteFrom('attendanceCorrections')
      .where('staffId', '=', staff.id)
      .where('date', '=', date)
      .executeTakeFirstOrThrow();

    if (numDeletedRows > 0n) {
      await recordStaffAuditEntry(
        transaction,
        access,
        { action: 'correction_removed', date },
        context.clock.now(),
      );
    }
  });

  publishStaffChange(context.realtime, staff, ['attendance']);
}
