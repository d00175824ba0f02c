import { groupBy } from '@dinbahi/domain/collections';
import type { OutletReviews, ReviewFilterInput } from '@dinbahi/domain/corrections';
import { getPayPeriod } from '@dinbahi/domain/payroll';
import { addDays, type DateRange, type LocalDate, toLocalDate } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import type { AccessContext, OutletAccess } from '../access';
import { listPendingCorrectionRequests } from '../corrections/correctionRequestQueries';
import { listSupervisedStaff } from '../corrections/listSupervisedStaff';
import { describeReviews } from './describeReviews';
import { listOpenReviews } from './listOpenReviews';

/** Covers the current pay period and the whole of the one before it. */
const LOOKBACK_DAYS = 62;
const MAX_LISTED_REVIEWS = 100;

export async function loadOutletReviews(
  context: AccessContext,
  access: OutletAccess,
  { month }: ReviewFilterInput,
): Promise<OutletReviews> {
  const { db } = context;
  const { businessId, payCycleDay, timeZone } = access.membership;
  const nowMs = context.clock.now().getTime();

  const staff = await listSupervisedStaff(context, access);
  const staffIds = staff.map(({ staffId }) => staffId);
  const range = month
    ? getPayPeriod(month, payCycleDay)
    : await loadReviewRange(db, access.outlet.id, toLocalDate(nowMs, timeZone));
  const reviews = await listOpenReviews(db, { businessId, staffIds, range, timeZone, nowMs });

  const reviewsByStaffId = groupBy(reviews, (review) => review.staffId);
  const latestReviews = staff
    .flatMap(({ staffId, name }) =>
      (reviewsByStaffId.get(staffId) ?? []).map((review) => ({ ...review, staffName: name })),
    )
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MAX_LISTED_REVIEWS);

  return {
    correctionRequests: await listPendingCorrectionRequests(db, staffIds),
    reviews: await describeReviews(db, businessId, latestReviews),
    reviewCount: reviews.length,
  };
}

/** Days before the outlet's latest final period refuse corrections, so they are left out. */
async function loadReviewRange(
  db: Database,
  outletId: string,
  today: LocalDate,
): Promise<DateRange> {
  const lookbackDate = addDays(today, -LOOKBACK_DAYS);
  const { finalPeriodStart } = await db
    .selectFrom('payrollRuns')
    .select((eb) => eb.fn.max<LocalDate | null>('fromDate').as('finalPeriodStart'))
    .where('outletId', '=', outletId)
    .where('fromDate', '>', lookbackDate)
    .executeTakeFirstOrThrow();

  // The workday of a shift that starts soon after midnight begins on the date before.
  return { from: finalPeriodStart ?? lookbackDate, to: addDays(today, 1) };
}
