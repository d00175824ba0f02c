import type {
  CorrectionDecisionInput,
  CorrectionRequest,
  CreateCorrectionRequestInput,
} from '@dinbahi/domain/corrections';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import { createInvalidInputError } from '../../http/parseInput';
import type { ActorMembership, StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { notifyStaff, notifySupervisors } from '../notifications/notify';
import { publishStaffChange } from '../staff/publishStaffChange';
import { applyCorrections } from './applyCorrections';
import { listCorrectionRequests, loadCorrectionRequest } from './correctionRequestQueries';
import { type ChangeSet, resolveCorrections } from './resolveCorrections';

/** A retry with the same `id` changes nothing. */
export async function createCorrectionRequest(
  context: ServerContext,
  { businessId, outletId, staffId, staffName }: ActorMembership,
  input: CreateCorrectionRequestInput,
): Promise<void> {
  const changeSet = { businessId, ...toChangeSet(input, context.clock.now()) };
  const isNew = await context.db
    .transaction()
    .execute((transaction) => insertCorrectionRequest(transaction, input, changeSet));

  if (isNew) {
    context.realtime.publish({ topic: 'attendance', businessId, outletId, staffId });
    await notifySupervisors(
      context,
      { businessId, outletId, excludedStaffId: staffId },
      {
        type: 'correction_requested',
        outletId: outletId ?? undefined,
        staffName,
        date: input.date,
      },
    );
  }
}

/** Repeating a decision changes nothing. */
export async function decideCorrectionRequest(
  context: ServerContext,
  { membership, staff }: StaffAccess,
  request: CorrectionRequest,
  { status }: CorrectionDecisionInput,
): Promise<void> {
  const hasChanged = await context.db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staff.id]);

    const { status: storedStatus } = await loadCorrectionRequest(transaction, request.id);
    if (storedStatus === status) {
      return false;
    }
    if (storedStatus !== 'pending') {
      throw new ApiError(
        409,
        'correction_request_decided',
        `correctionRequestId=${request.id} has status=${storedStatus}`,
      );
    }

    await transaction
      .updateTable('correctionRequests')
      .set({ status })
      .where('id', '=', request.id)
      .execute();
    if (status === 'approved') {
      const changeSet = toChangeSet(request, context.clock.now());
      await applyCorrections(transaction, membership, { ...changeSet, reason: request.reason });
    }

    return true;
  });

  if (hasChanged) {
    publishStaffChange(context.realtime, staff, ['attendance']);
    await notifyStaff(context, [staff.id], {
      type: 'correction_decided',
      status,
      date: request.date,
    });
  }
}

/** Returns false if the request is already stored. */
async function insertCorrectionRequest(
  transaction: Database,
  input: CreateCorrectionRequestInput,
  changeSet: ChangeSet,
): Promise<boolean> {
  await resolveCorrections(transaction, changeSet);

  const dayRequests = await listCorrectionRequests(transaction, input.staffId, changeSet.range);
  if (dayRequests.some(({ id }) => id === input.id)) {
    return false;
  }
  if (dayRequests.some(({ status }) => status === 'pending')) {
    throw new ApiError(
      409,
      'correction_request_pending',
      `staffId=${input.staffId} has a pending request for date=${input.date}`,
    );
  }

  await transaction
    .insertInto('correctionRequests')
    .values({ ...input, status: 'pending', createdAt: changeSet.now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createInvalidInputError({ id: 'already_used' }));

  return true;
}

function toChangeSet(
  { staffId, date, inTime, outTime, breakMin }: CreateCorrectionRequestInput,
  now: Date,
): Omit<ChangeSet, 'businessId'> {
  return {
    changes: [{ staffId, date, change: { inTime, outTime, breakMin } }],
    range: { from: date, to: date },
    now,
  };
}
