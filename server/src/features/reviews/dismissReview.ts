import type { LocalDate } from '@dinbahi/domain/time';

import type { ServerContext } from '../../context';
import type { StaffAccess } from '../access';
import { lockStaff } from '../attendance/lockStaff';
import { recordAuditEntry } from '../audit/recordAuditEntry';
import { publishAttendanceChange } from '../corrections/publishAttendanceChange';
import { listOpenReviews } from './listOpenReviews';

/** Removes a day from the review list and leaves its attendance as it is. */
export async function dismissReview(
  context: ServerContext,
  { membership, staff }: StaffAccess,
  date: LocalDate,
): Promise<void> {
  const { businessId, timeZone } = membership;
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
    await recordAuditEntry(transaction, {
      businessId,
      actorStaffId: membership.staffId,
      subjectStaffId: staff.id,
      event: { action: 'review_dismissed', date },
      createdAt: now,
    });
  });

  publishAttendanceChange(context, staff);
}
