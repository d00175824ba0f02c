import type { AttendanceDay, DayClass } from '../attendance';
import type { PayTerms } from '../staff';
import type { DateRange, LocalDate, Month } from '../time';

/** The attendance that decides one day's pay. */
export interface PayDay extends Pick<
  AttendanceDay,
  'date' | 'class' | 'workedMin' | 'shiftMin' | 'overtimeMin' | 'isDayOff' | 'leave'
> {
  /** True for a day that had not ended and was counted as scheduled. */
  isAssumed: boolean;
}

/** The amounts are rounded for display. Payslip lines are summed from the exact amounts. */
export interface PayslipDay extends PayDay {
  grossPaise: number;
  otPayPaise: number;
  unpaidLeaveDeductionPaise: number;
}

/** A day of a final period as it was paid and as it is now. Null where a side lacks the date. */
export interface ChangedDay {
  date: LocalDate;
  paid: PayslipDay | null;
  current: PayslipDay | null;
  differencePaise: number;
}

/** Pay terms, with the first and last day of the period that they apply to. */
export type PayslipRate = PayTerms & DateRange;

/** The lines that follow from attendance. */
export interface WageLines {
  grossPaise: number;
  otPayPaise: number;
  unpaidLeaveDeductionPaise: number;
}

export interface PayslipAmounts extends WageLines {
  advanceDeductionPaise: number;
  /** The sum of `adjustments`, without the part that is carried forward. */
  adjustmentsPaise: number;
  netPaise: number;
}

/** Day totals can be fractional. They are rounded to two decimals and only for display. */
export interface AttendanceTotals {
  dayCounts: Record<DayClass, number>;
  /** The days in `grossPaise`, which for monthly pay include days off and all leave. */
  grossDays: number;
  paidLeaveDays: number;
  unpaidLeaveDays: number;
  workedMin: number;
  overtimeMin: number;
}

/** Entered by the owner. A recurring one applies to each period that has gross pay. */
export interface ManualAdjustment {
  kind: 'one_time' | 'recurring';
  id: string;
  label: string;
  amountPaise: number;
}

/**
 * `carried_forward` is a deduction that the pay of `sourceMonth` could not cover.
 * `period_difference` is the change in the pay of `sourceMonth` since it became final.
 */
export interface AutomaticAdjustment {
  kind: 'carried_forward' | 'period_difference';
  sourceMonth: Month;
  amountPaise: number;
}

export type Adjustment = ManualAdjustment | AutomaticAdjustment;

export interface AdvanceRecovery {
  advanceId: string;
  amountPaise: number;
}

export interface PayslipBreakdown extends AttendanceTotals {
  /** In date order. Empty for someone who was not employed in the period. */
  rates: PayslipRate[];
  adjustments: Adjustment[];
  /** The deductions that this pay cannot cover, as a positive amount. */
  carriedForwardPaise: number;
  advanceRecoveries: AdvanceRecovery[];
  /** What is left of the advances dated up to the period's end, after this recovery. */
  advanceBalancePaise: number;
  /** Set where deductions pass half the wages: the largest recovery within that cap. */
  cappedRecoveryPaise: number | null;
}

export interface PayslipCalculation extends PayslipAmounts {
  breakdown: PayslipBreakdown;
}

/** The fields that only a stored payslip has. All are null in a draft. */
export interface StoredPayslipFields {
  id: string | null;
  runId: string | null;
  /** A path on the API, which needs the same Bearer token as any other call. */
  pdfUrl: string | null;
  sentAt: string | null;
}

export interface Payslip extends PayslipCalculation, StoredPayslipFields {
  staffId: string;
  staffName: string;
}
