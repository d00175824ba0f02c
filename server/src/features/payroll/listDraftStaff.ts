import {
  findDraftOutlet,
  getPayPeriod,
  listPayingOutlets,
  type PayrollOutlet,
  type WageLines,
} from '@dinbahi/domain/payroll';
import type { DatedPayTerms, OutletAssignment } from '@dinbahi/domain/staff';
import { addMonths, type LocalDate, type Month } from '@dinbahi/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { loadPayrollOutlets } from './loadPayrollOutlets';
import type { PayrollScope } from './payrollScope';

/** The assignments of the enclosing query's `staff` row, oldest first. */
export const OUTLET_ASSIGNMENTS = sql<OutletAssignment[]>`to_json(array(
  select json_build_object('effectiveFrom', effective_from, 'outletId', outlet_id)
  from outlet_assignments where staff_id = staff.id order by effective_from
))`;

export type DraftFilter = { outletId: string } | { staffId: string };

interface CandidateRow {
  id: string;
  name: string;
  /** The date on which the record was created, which can be long after `joinDate`. */
  addedDate: LocalDate;
  payTerms: DatedPayTerms[];
  assignments: OutletAssignment[];
  /** From the previous month's final payslip, if there is one. */
  previousLines: WageLines | null;
}

export interface DraftStaff extends CandidateRow {
  outlet: PayrollOutlet;
  /** True if the previous month is final for this person, with or without a payslip. */
  isPreviousMonthFinal: boolean;
}

/** Lists, in name order, the people with no payslip for the month, each under one outlet. */
export async function listDraftStaff(
  db: Database,
  scope: PayrollScope,
  filter: DraftFilter,
): Promise<DraftStaff[]> {
  const outletsById = await loadPayrollOutlets(db, scope.business.businessId);
  const candidates = await listCandidates(db, scope, filter);

  const findOutlet = createOutletFinder(outletsById, scope, scope.month);
  const findPreviousOutlet = createOutletFinder(outletsById, scope, addMonths(scope.month, -1));

  return candidates.flatMap((candidate) => {
    const outlet = findOutlet(candidate);
    if (!outlet || ('outletId' in filter && filter.outletId !== outlet.id)) {
      return [];
    }

    const isPreviousMonthFinal = candidate.previousLines !== null || !findPreviousOutlet(candidate);

    return { ...candidate, outlet, isPreviousMonthFinal };
  });
}

function createOutletFinder(
  outletsById: ReadonlyMap<string, PayrollOutlet>,
  { business }: PayrollScope,
  month: Month,
): (candidate: CandidateRow) => PayrollOutlet | null {
  const period = getPayPeriod(month, business.payCycleDay);

  return ({ assignments }) =>
    findDraftOutlet(listPayingOutlets(assignments, period, outletsById), month);
}

/**
 * Includes those who left in the previous period, because a change to it may still be owed.
 * Excludes those whose next payslip has already paid the month as a period difference.
 */
async function listCandidates(
  db: Database,
  { business, month }: PayrollScope,
  filter: DraftFilter,
): Promise<CandidateRow[]> {
  const previousMonth = addMonths(month, -1);
  const { from } = getPayPeriod(previousMonth, business.payCycleDay);
  const { to } = getPayPeriod(month, business.payCycleDay);

  const matchesFilter =
    'staffId' in filter
      ? sql`staff.id = ${filter.staffId}`
      : sql`staff.id in (select staff_id from outlet_assignments where outlet_id = ${filter.outletId})`;

  const { rows } = await sql<CandidateRow>`
    select
      staff.id,
      staff.name,
      (staff.created_at at time zone ${business.timeZone})::date as added_date,
      to_json(array(
        select json_build_object(
          'effectiveFrom', effective_from,
          'payType', pay_type,
          'ratePaise', rate_paise,
          'otRatePerHourPaise', ot_rate_per_hour_paise
        )
        from pay_terms where staff_id = staff.id order by effective_from
      )) as pay_terms,
      ${OUTLET_ASSIGNMENTS} as assignments,
      case when previous.id is not null then json_build_object(
        'grossPaise', previous.gross_paise,
        'otPayPaise', previous.ot_pay_paise,
        'unpaidLeaveDeductionPaise', previous.unpaid_leave_deduction_paise
      ) end as previous_lines
    from staff
    left join payslips previous on previous.staff_id = staff.id and previous.month = ${previousMonth}
    where staff.business_id = ${business.businessId}
      and staff.role <> 'owner'
      and ${matchesFilter}
      and (
        previous.id is not null
        or (staff.join_date <= ${to} and (staff.end_date is null or staff.end_date >= ${from}))
      )
      and not exists (select from payslips where staff_id = staff.id and month = ${month})
      and not exists (
        select from payslips
        where staff_id = staff.id
          and month = ${addMonths(month, 1)}
          and breakdown @> '{"adjustments": [{"kind": "period_difference"}]}'
      )
    order by staff.name, staff.id
  `.execute(db);

  return rows;
}
