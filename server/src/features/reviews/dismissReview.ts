import type { LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordStaffAuditEntry } from '../audit/recordAuditEntries';
import { publishStaffChange } from '../staff/publishStaffChange';
import { listOpenReviews } from './listOpenReviews';

/** Removes a day from the review list and leaves its attendance as it is. */
export async function dismissReview(
  context: ServerContext,
  access: StaffAccess,
  date: LocalDate,
): Promise<void> {
  const { staff } = access;
  const { businessId, timeZone } = access.membership;
  const now = context.clock.now();

  await context.db.transaction().execute(async (transaction) => {
    await lockStaff(transaction, [staff.id]);
    const [review] = await listOpenReviews(transaction, {
      businessId,
      staffIds: [staff.id],
      range: { from: date, to: date },
      timeZone,
      nowMs: now.getTime(),
    });
    if (!review) {
      return;
    }

    const causes = [...review.flags, ...review.openRejections.map(({ id }) => id)];
    await transaction
      .insertInto('reviewDismissals')
      .values(causes.map((cause) => ({ staffId: staff.id, date, cause })))
      .execute();
    await recordStaffAuditEntry(transaction, access, { action: 'review_dismissed', date }, now);
  });

  publishStaffChange(context.realtime, staff, ['attendance']);
}
