import type {
  ManualAdjustment,
  PayslipAmounts,
  PayslipBreakdown,
  PayslipDay,
} from '@dinbahi/domain/payroll';
import type { EmailStatus, PaymentMethod } from '@dinbahi/domain/payslips';
import type { LocalDate, Month } from '@dinbahi/domain/time';
import type { Generated } from 'kysely';

export interface PayrollTables {
  /** Final runs only, with the names at the time. A draft is computed on each read. */
  payrollRuns: {
    id: Generated<string>;
    businessId: string;
    outletId: string;
    month: Month;
    fromDate: LocalDate;
    toDate: LocalDate;
    businessName: string;
    outletName: string;
    includeRemainingDays: boolean;
    finalisedAt: Date;
  };
  payslips: PayslipAmounts & {
    id: string;
    runId: string;
    month: Month;
    staffId: string;
    staffName: string;
    breakdown: PayslipBreakdown;
    days: PayslipDay[];
    /** Until it is set, only the owner can read the payslip. */
    sentAt: Date | null;
    readAt: Date | null;
    /** Null until an e-mail is enqueued. */
    emailStatus: EmailStatus | null;
    paidAt: Date | null;
    paymentMethod: PaymentMethod | null;
    /** Shared by the payslips that were marked paid together, so that they can be undone together. */
    paymentBatchId: string | null;
  };
  payrollAdjustments: {
    id: string;
    staffId: string;
    kind: ManualAdjustment['kind'];
    label: string;
    amountPaise: number;
    fromMonth: Month;
    /** Null for a recurring adjustment that has not been stopped. */
    toMonth: Month | null;
    sequenceNumber: Generated<number>;
  };
  /** Deductions that a final payslip could not cover. The payslip that takes one deletes its row. */
  carriedDeductions: { staffId: string; sourceMonth: Month; amountPaise: number };
  payslipOverrides: {
    staffId: string;
    month: Month;
    recoveryOverridePaise: number | null;
    /** A proposed adjustment is left out only while it equals this amount. */
    dismissedDifferencePaise: number | null;
  };
  advances: {
    id: string;
    staffId: string;
    amountPaise: number;
    date: LocalDate;
    recoverPerMonthPaise: number;
    balancePaise: number;
    note: string;
    isVoided: Generated<boolean>;
    sequenceNumber: Generated<number>;
  };
  advanceEntries: {
    id: Generated<string>;
    advanceId: string;
    /** Null for a cash repayment. */
    payslipId: string | null;
    amountPaise: number;
    date: LocalDate;
    sequenceNumber: Generated<number>;
  };
}
