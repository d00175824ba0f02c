import { groupBy, sumBy } from '@dinbahi/domain/collections';
import {
  getPayPeriod,
  type PayrollWarning,
  type PayrollWarningKind,
} from '@dinbahi/domain/payroll';
import { type DateRange, type LocalDate, MINUTES_PER_DAY, toInstantMs } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { matchIds } from '../../db/expressions';
import type { DraftPayslip } from './loadDraftPayslips';
import type { PayrollScope } from './payrollScope';

const MAX_LISTED_NAMES = 3;

/** Lists what the owner should look at before finalising `drafts`. */
export async function listPayrollWarnings(
  db: Database,
  { business, month }: PayrollScope,
  drafts: readonly DraftPayslip[],
): Promise<PayrollWarning[]> {
  const period = getPayPeriod(month, business.payCycleDay);
  const staffIds = drafts.map(({ staff }) => staff.id);
  const rejectedPunches = await loadRejectedPunches(db, staffIds, period, business.timeZone);
  const pendingLeave = await loadPendingLeave(db, staffIds, period);

  return [
    buildWarning('open_reviews', drafts, (draft) =>
      countDaysToReview(draft, rejectedPunches.get(draft.staff.id) ?? []),
    ),
    buildWarning('pending_leave', drafts, ({ staff }) => pendingLeave.get(staff.id)?.length ?? 0),
    buildWarning('days_before_added', drafts, countDaysBeforeAdded),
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

function countDaysToReview(
  { attendanceDays }: DraftPayslip,
  rejectedPunches: readonly { date: LocalDate }[],
): number {
  return attendanceDays.filter(
    (day) =>
      !day.isCorrected &&
      (day.flags.length > 0 || rejectedPunches.some((punch) => punch.date === day.date)),
  ).length;
}

/** Nobody could scan before they were added, so these days are absences until they are corrected. */
function countDaysBeforeAdded({ attendanceDays, staff }: DraftPayslip): number {
  return attendanceDays.filter(
    (day) => day.class === 'absent' && !day.isCorrected && day.date < staff.addedDate,
  ).length;
}

async function loadRejectedPunches(
  db: Database,
  staffIds: readonly string[],
  period: DateRange,
  timeZone: string,
): Promise<Map<string, { date: LocalDate }[]>> {
  const rows = await db
    .selectFrom('punches')
    .select(['staffId', sql<LocalDate>`(at at time zone ${timeZone})::date`.as('date')])
    .where(matchIds('staffId', staffIds))
    .where('status', '=', 'rejected')
    .where('at', '>=', new Date(toInstantMs(period.from, 0, timeZone)))
    .where('at', '<', new Date(toInstantMs(period.to, MINUTES_PER_DAY, timeZone)))
    .execute();

  return groupBy(rows, (row) => row.staffId);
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
