import { groupBy, sumBy } from '@dinbahi/domain/collections';
import {
  getPayPeriod,
  type PayrollWarning,
  type PayrollWarningKind,
} from '@dinbahi/domain/payroll';
import { type DateRange, isDateInRange } from '@dinbahi/domain/time';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import type { DayKey } from '../attendance/dayRecordQueries';
import { listPendingCorrectionRequests } from '../corrections/correctionRequestQueries';
import { listOpenReviews, type ReviewFilter } from '../reviews/listOpenReviews';
import type { DraftPayslip } from './loadDraftPayslips';
import type { PayrollScope } from './payrollScope';

const MAX_LISTED_NAMES = 3;

/** Lists what the owner should look at before finalising `drafts`. */
export async function listPayrollWarnings(
  db: Database,
  { business, month, nowMs }: PayrollScope,
  drafts: readonly DraftPayslip[],
): Promise<PayrollWarning[]> {
  const period = getPayPeriod(month, business.payCycleDay);
  const staffIds = drafts.map(({ staff }) => staff.id);
  const daysToReview = await loadDaysToReview(db, { ...business, staffIds, range: period, nowMs });
  const pendingLeave = await loadPendingLeave(db, staffIds, period);

  return [
    buildWarning(
      'open_reviews',
      drafts,
      ({ staff }) => new Set(daysToReview.get(staff.id)?.map(({ date }) => date)).size,
    ),
    buildWarning('pending_leave', drafts, ({ staff }) => pendingLeave.get(staff.id)?.length ?? 0),
    buildWarning('days_before_added', drafts, (draft) => draft.absenceCountBeforeAdded),
  ].filter((warning) => warning.itemCount > 0);
}

function buildWarning(
  kind: PayrollWarningKind,
  drafts: readonly DraftPayslip[],
  countItems: (draft: DraftPayslip) => number,
): PayrollWarning {
  const affectedDrafts = drafts.filter((draft) => countItems(draft) > 0);

  return {
    kind,
    itemCount: sumBy(affectedDrafts, countItems),
    staffCount: affectedDrafts.length,
    staffNames: affectedDrafts.slice(0, MAX_LISTED_NAMES).map(({ staff }) => staff.name),
  };
}

/** A day with both an open review and a pending correction request is listed twice. */
async function loadDaysToReview(
  db: Database,
  filter: ReviewFilter,
): Promise<Map<string, DayKey[]>> {
  const reviews = await listOpenReviews(db, filter);
  const requests = await listPendingCorrectionRequests(db, filter.staffIds);
  const periodRequests = requests.filter(({ date }) => isDateInRange(date, filter.range));

  return groupBy([...reviews, ...periodRequests], (day) => day.staffId);
}

async function loadPendingLeave(
  db: Database,
  staffIds: readonly string[],
  period: DateRange,
): Promise<Map<string, { staffId: string }[]>> {
  const rows = await db
    .selectFrom('leaveRequests')
    .select('staffId')
    .where(matchIds('staffId', staffIds))
    .where('status', '=', 'pending')
    .where('toDate', '>=', period.from)
    .where('fromDate', '<=', period.to)
    .execute();

  return groupBy(rows, (row) => row.staffId);
}
