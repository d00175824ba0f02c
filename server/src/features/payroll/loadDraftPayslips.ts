import type { AttendanceDay } from '@dinbahi/domain/attendance';
import {
  type AutomaticAdjustment,
  calculatePayslip,
  getPayPeriod,
  type Payslip,
  type PayslipInput,
  toPayDay,
} from '@dinbahi/domain/payroll';

import type { Database } from '../../db/database';
import { mapInTimeSlices } from '../../mapInTimeSlices';
import { loadOpenAdvances } from '../advances/queries';
import { loadAttendanceDays } from '../attendance/loadAttendanceDays';
import {
  loadCarriedDeductions,
  loadManualAdjustments,
  loadPayslipOverrides,
} from './adjustmentQueries';
import { type DraftFilter, type DraftStaff, listDraftStaff } from './listDraftStaff';
import { loadPeriodDifferences } from './loadPeriodDifferences';
import type { PayrollScope } from './payrollScope';

interface DraftSource {
  attendanceDays: AttendanceDay[];
  input: PayslipInput;
  dismissedDifference: AutomaticAdjustment | null;
}

export interface DraftPayslip {
  staff: DraftStaff;
  payslip: Payslip;
  hasRemainingDays: boolean;
  /** Nobody could scan before they were added, so these days are absences until they are corrected. */
  absenceCountBeforeAdded: number;
  /** Builds the days again on each call, because a large outlet's would not fit in memory together. */
  buildSource(): DraftSource;
}

/** Computes an outlet's draft payslips, or one person's, in a fixed number of queries. */
export async function loadDraftPayslips(
  db: Database,
  scope: PayrollScope,
  filter: DraftFilter,
): Promise<DraftPayslip[]> {
  const draftStaff = await listDraftStaff(db, scope, filter);
  const buildSource = await loadSourceBuilder(db, scope, draftStaff);
  const drafts = await mapInTimeSlices(draftStaff, (staff) =>
    calculateDraft(staff, () => buildSource(staff)),
  );

  return drafts.filter((draft) => draft !== null);
}

function calculateDraft(staff: DraftStaff, buildSource: () => DraftSource): DraftPayslip | null {
  const source = buildSource();
  if (!needsPayslip(source)) {
    return null;
  }

  return {
    staff,
    payslip: {
      id: null,
      runId: null,
      pdfUrl: null,
      sentAt: null,
      staffId: staff.id,
      staffName: staff.name,
      ...calculatePayslip(source.input),
    },
    hasRemainingDays: source.attendanceDays.some((day) => day.phase !== 'ended'),
    absenceCountBeforeAdded: source.attendanceDays.filter(
      (day) => day.class === 'absent' && !day.isCorrected && day.date < staff.addedDate,
    ).length,
    buildSource,
  };
}

async function loadSourceBuilder(
  db: Database,
  scope: PayrollScope,
  draftStaff: readonly DraftStaff[],
): Promise<(staff: DraftStaff) => DraftSource> {
  const { month, nowMs } = scope;
  const { businessId, payCycleDay } = scope.business;
  const period = getPayPeriod(month, payCycleDay);
  const staffIds = draftStaff.map((staff) => staff.id);

  const differences = await loadPeriodDifferences(db, scope, draftStaff);
  const getDays = await loadAttendanceDays(db, { businessId, staffIds, range: period, nowMs });
  const manualAdjustments = await loadManualAdjustments(db, staffIds, month);
  const carriedDeductions = await loadCarriedDeductions(db, staffIds, month);
  const overridesByStaffId = await loadPayslipOverrides(db, staffIds, month);
  const advances = await loadOpenAdvances(db, staffIds, period.to);

  return (staff) => {
    const attendanceDays = getDays(staff.id);
    const overrides = overridesByStaffId.get(staff.id);
    const difference = differences.get(staff.id) ?? null;
    const isDismissed = difference?.amountPaise === overrides?.dismissedDifferencePaise;

    const input: PayslipInput = {
      period,
      days: attendanceDays.map((day) => toPayDay(day, scope.includeRemainingDays)),
      payTerms: staff.payTerms,
      adjustments: [
        ...(difference && !isDismissed ? [difference] : []),
        ...(carriedDeductions.get(staff.id) ?? []),
        ...(manualAdjustments.get(staff.id) ?? []),
      ],
      advances: advances.get(staff.id) ?? [],
      recoveryOverridePaise: overrides?.recoveryOverridePaise ?? null,
    };

    return { attendanceDays, input, dismissedDifference: isDismissed ? difference : null };
  };
}

/** A carried deduction alone does not keep someone who has left in every later run. */
function needsPayslip({ input, dismissedDifference }: DraftSource): boolean {
  return (
    input.days.length > 0 ||
    dismissedDifference !== null ||
    input.adjustments.some(({ kind }) => kind === 'period_difference' || kind === 'one_time')
  );
}
