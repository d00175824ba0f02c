import { getPayMonth, type PayrollRun, type Payslip } from '@dinbahi/domain/payroll';
import type { ReportRow } from '@dinbahi/domain/reports';

import type { Database } from '../../db/database';
import { readSnapshot } from '../../db/readSnapshot';
import { findFinalRun } from '../payroll/finalRunQueries';
import { loadDraftPayslips } from '../payroll/loadDraftPayslips';
import type { NamedOutlet, PayrollScope } from '../payroll/payrollScope';
import type { ReportScope } from './reportScope';

type OutletRun = Pick<PayrollRun, 'outletName' | 'status' | 'payslips'>;

/** Returns each outlet's payslips in name order: as stored if its run is final, else the draft. */
export function loadWageRows(
  db: Database,
  { business, outlet, range, nowMs }: ReportScope,
): Promise<ReportRow[]> {
  const month = getPayMonth(range.from, business.payCycleDay);
  const scope: PayrollScope = { business, month, nowMs, includeRemainingDays: false };

  // One snapshot, so that a concurrent transfer or Finalise cannot drop a person or list them twice.
  return readSnapshot(db, async (snapshot) => {
    const outlets = outlet ? [outlet] : await listAllOutlets(snapshot, business.businessId);
    const rowsByOutlet: ReportRow[][] = [];

    for (const runOutlet of outlets) {
      const run = await loadOutletRun(snapshot, scope, runOutlet);
      rowsByOutlet.push(run.payslips.map((payslip) => toWageRow(payslip, run)));
    }

    return rowsByOutlet.flat();
  });
}

/** Includes deleted outlets, whose final runs remain. */
function listAllOutlets(db: Database, businessId: string): Promise<NamedOutlet[]> {
  return db
    .selectFrom('outlets')
    .select(['id', 'name'])
    .where('businessId', '=', businessId)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

async function loadOutletRun(
  db: Database,
  scope: PayrollScope,
  outlet: NamedOutlet,
): Promise<OutletRun> {
  const finalRun = await findFinalRun(db, outlet.id, scope.month);
  if (finalRun) {
    return { ...finalRun.header, payslips: finalRun.payslips };
  }

  const drafts = await loadDraftPayslips(db, scope, { outletId: outlet.id });

  return {
    outletName: outlet.name,
    status: 'draft',
    payslips: drafts.map(({ payslip }) => payslip),
  };
}

function toWageRow(
  { id, staffId, staffName, breakdown, ...amounts }: Payslip,
  run: OutletRun,
): ReportRow {
  const rate = breakdown.rates.at(-1);

  return {
    staffId,
    name: staffName,
    outletName: run.outletName,
    status: run.status,
    payType: rate?.payType ?? null,
    ratePaise: rate?.ratePaise ?? null,
    grossDays: breakdown.grossDays,
    workedMin: breakdown.workedMin,
    overtimeMin: breakdown.overtimeMin,
    ...amounts,
  };
}
