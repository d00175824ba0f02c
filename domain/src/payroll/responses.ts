import type { PayType } from '../staff';
import type { DateRange, Month } from '../time';
import type {
  AttendanceTotals,
  AutomaticAdjustment,
  ChangedDay,
  Payslip,
  PayslipAmounts,
  PayslipDay,
  PayslipRate,
  StoredPayslipFields,
  WageLines,
} from './payslip';

export interface PayrollRunHeader {
  outletId: string;
  outletName: string;
  businessName: string;
  month: Month;
  period: DateRange;
  status: 'draft' | 'final';
  includeRemainingDays: boolean;
}

/** A payslip without its breakdown. */
export interface PayslipSummary extends PayslipAmounts, StoredPayslipFields {
  staffId: string;
  staffName: string;
  /** The latest rate of the period, or null for someone who was not employed in it. */
  rate: { payType: PayType; ratePaise: number } | null;
  grossDays: number;
  workedMin: number;
  advanceBalancePaise: number;
  isOverDeductionCap: boolean;
  hasPeriodDifference: boolean;
}

export type PayrollWarningKind = 'open_reviews' | 'pending_leave' | 'days_before_added';

/** Something that may still change a draft. */
export interface PayrollWarning {
  kind: PayrollWarningKind;
  itemCount: number;
  staffCount: number;
  /** The first few of the people concerned. */
  staffNames: string[];
}

export interface PayrollRun extends PayrollRunHeader {
  /** Null for a draft. */
  id: string | null;
  totalNetPaise: number;
  /** In name order. */
  payslips: Payslip[];
  /** True for a draft with a workday that has not ended. */
  hasRemainingDays: boolean;
  warnings: PayrollWarning[];
}

/** Response of `GET /outlets/:outletId/payroll-runs/:month`, and of its `/finalise`. */
export interface PayrollRunSummary extends Omit<PayrollRun, 'payslips'> {
  payslips: PayslipSummary[];
}

/** Response of `GET /outlets/:outletId/payroll-months`. */
export interface PayrollMonths {
  currentMonth: Month;
  latestFinalMonth: Month | null;
  /** The month that the owner is due to finalise next. */
  dueMonth: Month;
  /** The latest final month that has an unsent or unpaid payslip. */
  unsettledMonth: Month | null;
}

/** Response of `GET /staff/:staffId/payroll/:month`. */
export interface PayslipDetail extends Payslip, PayrollRunHeader {
  days: PayslipDay[];
  /** The owner's recovery for this draft, in place of the instalments. */
  recoveryOverridePaise: number | null;
  /** A proposed adjustment that the owner left out of this draft. */
  dismissedDifference: AutomaticAdjustment | null;
  /** The previous period's days that explain its difference, whether included or left out. */
  changedDays: ChangedDay[];
}

/** Response of `GET /staff/:staffId/earnings`: the current period, before adjustments and advances. */
export interface Earnings extends WageLines {
  month: Month;
  period: DateRange;
  earnedPaise: number;
  totals: AttendanceTotals;
  rates: PayslipRate[];
  days: PayslipDay[];
}
