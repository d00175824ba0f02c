import type { ServerContext } from '../../context';
import type { PayslipAccess } from './guards';

export async function markPayslipRead(
  { db, clock, realtime }: ServerContext,
  { membership, payslip }: PayslipAccess,
): Promise<void> {
  await db
    .updateTable('payslips')
    .set({ readAt: clock.now() })
    .where('id', '=', payslip.id)
    .where('readAt', 'is', null)
    .execute();

  realtime.publish({
    topic: 'payslips',
    businessId: membership.businessId,
    staffId: payslip.staffId,
  });
}
