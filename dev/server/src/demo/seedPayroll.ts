import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { Advance, CreateAdvanceInput } from '@dinbahi/domain/advances';
import type { Outlet } from '@dinbahi/domain/outlets';
import type { CreateAdjustmentInput, PayrollRunSummary } from '@dinbahi/domain/payroll';
import type { PayslipPage, RunProgress } from '@dinbahi/domain/payslips';
import { addMonths, getMonth, type Month } from '@dinbahi/domain/time';

import type { Demo } from './Demo';
import type { DemoStaff } from './seedStaff';

const POLL_INTERVAL_MS = 250;

function recordAdvance(
  { ownerClient }: Demo,
  { staffId }: DemoStaff,
  fields: Omit<CreateAdvanceInput, 'id'>,
): Promise<Advance> {
  return ownerClient.post(`/staff/${staffId}/advances`, { id: randomUUID(), ...fields });
}

function addAdjustment(
  { ownerClient }: Demo,
  { staffId }: DemoStaff,
  month: Month,
  fields: Omit<CreateAdjustmentInput, 'id'>,
): Promise<void> {
  return ownerClient.post(`/staff/${staffId}/payroll/${month}/adjustments`, {
    id: randomUUID(),
    ...fields,
  });
}

async function seedFinalMonthEntries(demo: Demo, month: Month): Promise<void> {
  const { staff } = demo;
  await recordAdvance(demo, staff.meena, {
    amountPaise: 7_000_00,
    date: `${month}-10`,
    recoverPerMonthPaise: 2_000_00,
    note: 'School fees',
  });
  await addAdjustment(demo, staff.arif, month, {
    label: 'Petrol allowance',
    amountPaise: 1_500_00,
    isRecurring: true,
  });
}

async function finaliseRun({ ownerClient }: Demo, outlet: Outlet, month: Month): Promise<void> {
  const runPath = `/outlets/${outlet.id}/payroll-runs/${month}`;
  const { totalNetPaise } = await ownerClient.get<PayrollRunSummary>(runPath);
  await ownerClient.post(`${runPath}/finalise`, { expectedTotalNetPaise: totalNetPaise });
}

/** Sends the payslips, and marks most of them paid. */
async function seedPayslips(demo: Demo, outlet: Outlet, month: Month): Promise<void> {
  const { ownerClient, restaurant, staff } = demo;
  const methodsByStaffId = new Map([
    [staff.kavita.staffId, 'bank'],
    [staff.meena.staffId, 'bank'],
    [staff.pooja.staffId, 'upi'],
    [staff.arif.staffId, 'upi'],
    [staff.ravi.staffId, 'cash'],
    [staff.sunita.staffId, 'cash'],
    [restaurant.staff.ramesh.staffId, 'upi'],
    [restaurant.staff.imran.staffId, 'cash'],
    [restaurant.staff.neha.staffId, 'upi'],
  ]);

  const runPath = `/outlets/${outlet.id}/payroll-runs/${month}`;
  let progress = await ownerClient.post<RunProgress>(`${runPath}/send`);
  while (progress.queuedEmailCount > 0) {
    await setTimeout(POLL_INTERVAL_MS);
    progress = await ownerClient.get(`${runPath}/progress`);
  }

  const { payslips } = await ownerClient.get<PayslipPage>(`${runPath}/payslips`);
  for (const { id, staffId } of payslips) {
    const method = methodsByStaffId.get(staffId);
    if (method) {
      await ownerClient.put(`/payslips/${id}/payment`, { method });
    }
  }
}

async function seedDraftMonth(demo: Demo, month: Month): Promise<void> {
  const { ownerClient, staff } = demo;
  await addAdjustment(demo, staff.pooja, month, {
    label: 'Sales bonus',
    amountPaise: 1_000_00,
    isRecurring: false,
  });

  // This instalment is more than half of his wages, so his line shows the deduction cap.
  const advance = await recordAdvance(demo, staff.ravi, {
    amountPaise: 15_000_00,
    date: `${month}-04`,
    recoverPerMonthPaise: 7_000_00,
    note: 'Sister’s wedding',
  });
  await ownerClient.post(`/advances/${advance.id}/repayments`, {
    id: randomUUID(),
    amountPaise: 1_000_00,
    date: `${month}-20`,
  });
}

/** Finalises and sends the month before last, and leaves last month ready to finalise. */
export async function seedPayroll(demo: Demo): Promise<void> {
  const firstMonth = getMonth(demo.startDate);

  await seedFinalMonthEntries(demo, firstMonth);
  for (const outlet of [demo.outlet, demo.restaurant.outlet]) {
    await finaliseRun(demo, outlet, firstMonth);
    await seedPayslips(demo, outlet, firstMonth);
  }
  await seedDraftMonth(demo, addMonths(firstMonth, 1));
}
