import { findDraftOutlet, listPayingOutlets, type PayrollOutlet } from '@dinbahi/domain/payroll';
import type { ReportRow } from '@dinbahi/domain/reports';
import type { OutletAssignment } from '@dinbahi/domain/staff';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { OUTLET_ASSIGNMENTS } from '../payroll/listDraftStaff';
import { loadPayrollOutlets } from '../payroll/loadPayrollOutlets';
import type { NamedOutlet } from '../payroll/payrollScope';
import type { ReportScope } from './reportScope';

type ReportStaff = Pick<ReportRow, 'staffId' | 'name' | 'outletName'>;

interface CandidateRow {
  staffId: string;
  name: string;
  assignments: OutletAssignment[];
  /** The outlet of the person's final payslip for the scope's month. */
  payslipOutlet: NamedOutlet | null;
}

/**
 * Lists the people of a report in name order. Someone who was transferred appears once, with all
 * of their days, under the outlet that pays them, so that an outlet's totals equal its payroll's.
 */
export async function listReportStaff(db: Database, scope: ReportScope): Promise<ReportStaff[]> {
  const outletsById = await loadPayrollOutlets(db, scope.business.businessId);
  const candidates = await listCandidates(db, scope);

  return candidates.flatMap((candidate) => {
    const outlet = candidate.payslipOutlet ?? findPayingOutlet(candidate, scope, outletsById);
    const isInScope = !scope.outlet || scope.outlet.id === outlet?.id;

    return isInScope
      ? { staffId: candidate.staffId, name: candidate.name, outletName: outlet?.name ?? '' }
      : [];
  });
}

function findPayingOutlet(
  { assignments }: CandidateRow,
  { range, month }: ReportScope,
  outletsById: ReadonlyMap<string, PayrollOutlet>,
): NamedOutlet | undefined {
  const payingOutlets = listPayingOutlets(assignments, range, outletsById);
  const draftOutlet = month ? findDraftOutlet(payingOutlets, month) : null;

  return draftOutlet ?? payingOutlets[0];
}

async function listCandidates(
  db: Database,
  { business, outlet, range, month }: ReportScope,
): Promise<CandidateRow[]> {
  const matchesOutlet = outlet
    ? sql`run.outlet_id = ${outlet.id}
        or staff.id in (select staff_id from outlet_assignments where outlet_id = ${outlet.id})`
    : sql`true`;

  const { rows } = await sql<CandidateRow>`
    select
      staff.id as staff_id,
      staff.name,
      ${OUTLET_ASSIGNMENTS} as assignments,
      case when run.id is not null
        then json_build_object('id', run.outlet_id, 'name', run.outlet_name)
      end as payslip_outlet
    from staff
    left join payslips on payslips.staff_id = staff.id and payslips.month = ${month ?? null}
    left join payroll_runs run on run.id = payslips.run_id
    where staff.business_id = ${business.businessId}
      and staff.role <> 'owner'
      and staff.join_date <= ${range.to}
      and (staff.end_date is null or staff.end_date >= ${range.from})
      and (${matchesOutlet})
    order by staff.name, staff.id
  `.execute(db);

  return rows;
}
