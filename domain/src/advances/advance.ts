import type { LocalDate, Month } from '../time';

/** Money that came back: recovered from a payslip, or repaid in cash. */
export interface AdvanceEntry {
  id: string;
  kind: 'recovery' | 'repayment';
  amountPaise: number;
  date: LocalDate;
  /** The payslip's month. Null for a repayment. */
  month: Month | null;
}

export interface Advance {
  id: string;
  staffId: string;
  amountPaise: number;
  date: LocalDate;
  recoverPerMonthPaise: number;
  /** `amountPaise` less `entries`, or 0 once voided. */
  balancePaise: number;
  note: string;
  isVoided: boolean;
  /** Oldest first. */
  entries: AdvanceEntry[];
}

/** Response of `GET /staff/:staffId/advances`. */
export interface AdvanceLedger {
  balancePaise: number;
  /** Newest first. */
  advances: Advance[];
}
