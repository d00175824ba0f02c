import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { enqueueJobs } from '../../jobs/enqueueJob';
import { notifyEachStaff } from '../notifications/notify';
import { emailPayslipJob } from './emailPayslipJob';
import { IS_EMAIL_SENDABLE } from './expressions';
import type { RunAccess } from './guards';
import { lockRun } from './lockRun';

/**
 * Delivers what has not been delivered. A repeat therefore only retries failed e-mails and
 * e-mails the people who have gained an address.
 */
export async function sendPayslips(
  context: ServerContext,
  { membership, runId }: RunAccess,
): Promise<void> {
  const sentPayslips = await context.db.transaction().execute(async (transaction) => {
    await lockRun(transaction, runId);

    const payslips = await transaction
      .updateTable('payslips')
      .set({ sentAt: context.clock.now() })
      .where('runId', '=', runId)
      .where('sentAt', 'is', null)
      .returning(['id as payslipId', 'staffId', 'month'])
      .execute();
    await enqueueEmails(transaction, runId);

    return payslips;
  });

  context.realtime.publish({ topic: 'payslips', businessId: membership.businessId });
  await notifyEachStaff(
    context,
    new Map(
      sentPayslips.map(({ staffId, ...payslip }) => [
        staffId,
        { type: 'payslip_sent', ...payslip },
      ]),
    ),
  );
}

async function enqueueEmails(transaction: Database, runId: string): Promise<void> {
  const payloads = await transaction
    .updateTable('payslips')
    .from('staff')
    .set({ emailStatus: 'queued' })
    .whereRef('staff.id', '=', 'payslips.staffId')
    .where('runId', '=', runId)
    .where(IS_EMAIL_SENDABLE)
    .returning(['payslips.id as payslipId', 'staff.businessId'])
    .execute();

  await enqueueJobs(transaction, emailPayslipJob, payloads);
}
