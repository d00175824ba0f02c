import type { Advance, CreateAdvanceInput, CreateRepaymentInput } from '@dinbahi/domain/advances';
import type { AuditEvent } from '@dinbahi/domain/audit';
import { getCurrentDate, type LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { insertAdvanceEntries, listAdvances, requireAdvance } from './queries';

const ID_CONSTRAINTS = ['advances_pkey', 'advance_entries_pkey'];

/** A repeat with the same `id` changes nothing. */
export async function recordAdvance(
  context: ServerContext,
  access: StaffAccess,
  input: CreateAdvanceInput,
): Promise<Advance> {
  const staffId = access.staff.id;

  await changeLedger(context, access, async (transaction) => {
    const advances = await listAdvances(transaction, staffId);
    if (advances.some(({ id }) => id === input.id)) {
      return null;
    }

    await transaction
      .insertInto('advances')
      .values({ ...input, staffId, balancePaise: input.amountPaise })
      .execute();

    return { action: 'advance_recorded', advanceId: input.id, amountPaise: input.amountPaise };
  });

  return requireAdvance(context.db, input.id);
}

/** A repeat with the same `id` changes nothing. */
export async function recordRepayment(
  context: ServerContext,
  access: StaffAccess,
  advanceId: string,
  input: CreateRepaymentInput,
): Promise<Advance> {
  const today = getCurrentDate(context.clock, access.membership.timeZone);

  await changeLedger(context, access, async (transaction) => {
    const advance = await requireAdvance(transaction, advanceId);
    if (advance.entries.some(({ id }) => id === input.id)) {
      return null;
    }

    assertRepaymentValid(input, advance, today);
    await insertAdvanceEntries(transaction, [{ ...input, advanceId, payslipId: null }]);

    return { action: 'advance_repaid', advanceId, amountPaise: input.amountPaise };
  });

  return requireAdvance(context.db, advanceId);
}

/** Cancels an advance that was recorded by mistake. It stays in the ledger, with no balance. */
export async function voidAdvance(
  context: ServerContext,
  access: StaffAccess,
  advanceId: string,
): Promise<Advance> {
  await changeLedger(context, access, async (transaction) => {
    const advance = await requireAdvance(transaction, advanceId);
    if (advance.isVoided) {
      return null;
    }
    if (advance.entries.length > 0) {
      const message = `advanceId=${advanceId} has recoveries or repayments`;
      throw new ApiError(409, 'advance_has_entries', message);
    }

    await transaction
      .updateTable('advances')
      .set({ isVoided: true, balancePaise: 0 })
      .where('id', '=', advanceId)
      .execute();

    return { action: 'advance_voided', advanceId, amountPaise: advance.amountPaise };
  });

  return requireAdvance(context.db, advanceId);
}

/** Deletes a cash repayment that was recorded by mistake, and returns its amount to the balance. */
export async function removeRepayment(
  context: ServerContext,
  access: StaffAccess,
  advanceId: string,
  repaymentId: string,
): Promise<Advance> {
  await changeLedger(context, access, async (transaction) => {
    const { amountPaise } = await transaction
      .deleteFrom('advanceEntries')
      .where('id', '=', repaymentId)
      .where('advanceId', '=', advanceId)
      .where('payslipId', 'is', null)
      .returning('amountPaise')
      .executeTakeFirstOrThrow(() => createNotFoundError('repaymentId', repaymentId));

    await transaction
      .updateTable('advances')
      .set((eb) => ({ balancePaise: eb('balancePaise', '+', amountPaise) }))
      .where('id', '=', advanceId)
      .execute();

    return { action: 'repayment_removed', advanceId, amountPaise };
  });

  return requireAdvance(context.db, advanceId);
}

function assertRepaymentValid(
  input: CreateRepaymentInput,
  advance: Advance,
  today: LocalDate,
): void {
  if (input.amountPaise > advance.balancePaise) {
    throw createInvalidInputError({ amountPaise: 'amount_over_balance' });
  }
  if (input.date < advance.date) {
    throw createInvalidInputError({ date: 'date_before_start' });
  }
  if (input.date > today) {
    throw createInvalidInputError({ date: 'date_in_future' });
  }
}

/** Runs `applyChange` under the lock that Finalise takes, and audits the event that it returns. */
async function changeLedger(
  { db, clock, realtime }: ServerContext,
  access: StaffAccess,
  applyChange: (transaction: Database) => Promise<AuditEvent | null>,
): Promise<void> {
  const { id: staffId, businessId, outletId } = access.staff;

  try {
    await db.transaction().execute(async (transaction) => {
      await lockStaff(transaction, [staffId]);

      const event = await applyChange(transaction);
      if (event) {
        await recordStaffAuditEntry(transaction, access, event, clock.now());
      }
    });
  } catch (error) {
    const isIdUsed = ID_CONSTRAINTS.some((name) => isConstraintViolation(error, name));
    throw isIdUsed ? createInvalidInputError({ id: 'already_used' }) : error;
  }

  realtime.publish({ topic: 'advances', businessId, outletId, staffId });
}
